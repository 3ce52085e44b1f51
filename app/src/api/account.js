import { signedIn, signedOut, userLoaded } from "../store/session";
import { api } from "./api";
import { get, patch, post } from "./http";

/** A `queryFn` whose answer reaches the session before its caller goes on. */
export const intoSession =
  (toRequest, toAction) =>
  async (argument, { dispatch }, _options, send) => {
    const result = await send(toRequest(argument));
    if (!result.error) dispatch(toAction(result.data));
    return result;
  };

export const accountApi = api.injectEndpoints({
  endpoints: (build) => ({
    signInMethods: build.query({ query: () => get("/auth/methods"), providesTags: ["Reference"] }),
    requestCode: build.mutation({ query: (body) => post("/auth/request-code", body) }),
    verifyCode: build.mutation({ queryFn: intoSession((body) => post("/auth/verify", body), signedIn) }),
    signOut: build.mutation({
      // The device forgets the session even when the server cannot be told.
      queryFn: async (_argument, { dispatch }, _options, send) => {
        await send({ ...post("/auth/sign-out"), timeout: 3000 });
        dispatch(signedOut());
        return { data: null };
      },
    }),
    me: build.query({ queryFn: intoSession(() => get("/me"), userLoaded), providesTags: ["Me"] }),
    changeProfile: build.mutation({
      queryFn: intoSession((changes) => patch("/me", changes), userLoaded),
      // The server words notices in the user's language.
      invalidatesTags: ["Notices"],
    }),
  }),
});

export const {
  useSignInMethodsQuery,
  useRequestCodeMutation,
  useVerifyCodeMutation,
  useSignOutMutation,
  useMeQuery,
  useChangeProfileMutation,
} = accountApi;
