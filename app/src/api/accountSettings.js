import { userLoaded } from "../store/session";
import { intoSession } from "./account";
import { api } from "./api";
import { get, post } from "./http";

export const {
  useRequestContactCodeMutation,
  useChangeContactMutation,
  useSignOutOthersMutation,
  useDeletionPreviewQuery,
} = api.injectEndpoints({
  endpoints: (build) => ({
    requestContactCode: build.mutation({ query: (body) => post("/me/contact/request-code", body) }),
    changeContact: build.mutation({ queryFn: intoSession((body) => post("/me/contact/verify", body), userLoaded) }),
    signOutOthers: build.mutation({ query: () => post("/auth/sign-out-others") }),
    deletionPreview: build.query({ query: () => get("/me/deletion-preview"), providesTags: ["Appointments", "Team"] }),
  }),
});
