import { sideChosen, userLoaded } from "../store/session";
import { api, paged } from "./api";
import { del, get, patch, post } from "./http";

const providesTags = ["Team"];
const invalidatesTags = ["Team", "Services", "Slots"];

const affectedPath = (businessId) => `/businesses/${businessId}/affected-bookings`;

/** Joins a team and moves to its side. */
const joinAndEnter = async (answer, { dispatch }, _options, send) => {
  const joined = await send(post("/invites/accept", answer));
  if (joined.error) return joined;
  // The code is spent, so if this fails the workplace just arrives with the next connection.
  const me = await send(get("/me"));
  if (me.data) dispatch(userLoaded(me.data));
  dispatch(sideChosen(joined.data.businessId));
  return joined;
};

export const {
  useTeamQuery,
  useMemberQuery,
  useAddMemberMutation,
  useChangeMemberMutation,
  useRemoveMemberMutation,
  useInviteMutation,
  useAcceptInviteMutation,
  useTimeOffQuery,
  useAddTimeOffMutation,
  useRemoveTimeOffMutation,
  useAffectedBookingsInfiniteQuery,
  useHandOverMutation,
  useKeepAsBookedMutation,
} = api.injectEndpoints({
  endpoints: (build) => ({
    team: build.query({ query: (businessId) => get(`/businesses/${businessId}/staff`), providesTags }),
    member: build.query({ query: (staffId) => get(`/staff/${staffId}`), providesTags }),
    addMember: build.mutation({
      query: ({ businessId, ...member }) => post(`/businesses/${businessId}/staff`, member),
      invalidatesTags,
    }),
    changeMember: build.mutation({
      query: ({ staffId, ...changes }) => patch(`/staff/${staffId}`, changes),
      // A form that is reopened before the refresh must not start from the old values.
      onQueryStarted: ({ staffId }, { dispatch, queryFulfilled }) =>
        queryFulfilled.then(
          ({ data }) => dispatch(api.util.updateQueryData("member", staffId, () => data)),
          () => {},
        ),
      invalidatesTags,
    }),
    removeMember: build.mutation({ query: (staffId) => del(`/staff/${staffId}`), invalidatesTags }),

    invite: build.mutation({ query: (staffId) => post(`/staff/${staffId}/invite`), invalidatesTags: ["Team"] }),
    acceptInvite: build.mutation({ queryFn: joinAndEnter }),

    timeOff: build.query({
      query: ({ businessId, staffId }) => get(`/businesses/${businessId}/time-off`, { staffId }),
      providesTags,
    }),
    addTimeOff: build.mutation({
      query: ({ businessId, ...period }) => post(`/businesses/${businessId}/time-off`, period),
      invalidatesTags,
    }),
    removeTimeOff: build.mutation({ query: (timeOffId) => del(`/time-off/${timeOffId}`), invalidatesTags }),

    affectedBookings: build.infiniteQuery({
      ...paged((businessId) => get(affectedPath(businessId))),
      providesTags: ["Appointments", "Team"],
    }),
    handOver: build.mutation({
      query: ({ businessId, ...bookings }) => post(`${affectedPath(businessId)}/hand-over`, bookings),
      invalidatesTags: ["Appointments", "Slots"],
    }),
    keepAsBooked: build.mutation({
      query: ({ businessId, appointmentId }) => post(`${affectedPath(businessId)}/${appointmentId}/keep`),
      invalidatesTags: ["Appointments"],
    }),
  }),
});
