import { api } from "./api";
import { get, patch, post } from "./http";

const invalidatesTags = ["Team", "Services", "Slots"];

export const { useTeamQuery, useAddMemberMutation, useChangeMemberMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    team: build.query({ query: (businessId) => get(`/businesses/${businessId}/staff`), providesTags: ["Team"] }),
    addMember: build.mutation({
      query: ({ businessId, ...member }) => post(`/businesses/${businessId}/staff`, member),
      invalidatesTags,
    }),
    changeMember: build.mutation({
      query: ({ staffId, ...changes }) => patch(`/staff/${staffId}`, changes),
      invalidatesTags,
    }),
  }),
});
