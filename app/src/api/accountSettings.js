import { accountDeleted } from "../store/accountDeletion";
import { selectToken, signedOut, userLoaded } from "../store/session";
import { intoSession } from "./account";
import { api } from "./api";
import { del, get, post } from "./http";

// Erasing a large business can take longer than the default timeout.
const DELETION_TIMEOUT_MS = 120_000;

export const {
  useRequestContactCodeMutation,
  useChangeContactMutation,
  useSignOutOthersMutation,
  useDeletionPreviewQuery,
  useDeleteAccountMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    requestContactCode: build.mutation({ query: (body) => post("/me/contact/request-code", body) }),
    changeContact: build.mutation({ queryFn: intoSession((body) => post("/me/contact/verify", body), userLoaded) }),
    signOutOthers: build.mutation({ query: () => post("/auth/sign-out-others") }),
    deletionPreview: build.query({ query: () => get("/me/deletion-preview"), providesTags: ["Appointments", "Team"] }),
    deleteAccount: build.mutation({
      queryFn: async (_argument, { dispatch, getState }, _options, send) => {
        const { error } = await send({ ...del("/me"), timeout: DELETION_TIMEOUT_MS });
        if (error) return { error };
        // The server also closes the socket, which may have signed the device out already.
        if (selectToken(getState())) dispatch(signedOut());
        dispatch(accountDeleted());
        return { data: null };
      },
    }),
  }),
});
