import { api } from "./api";
import { dispatchOnSuccess, evictItems, evictPost, evictPostsByAuthor } from "./cacheUpdates";
import { post } from "./http";

const evictBusiness = (businessId) => (dispatch) => {
  dispatch(evictPostsByAuthor(businessId));
  dispatch(evictItems(["nearby"], (business) => business.id === businessId));
  dispatch(evictItems(["followedBusinesses"], (follow) => follow.businessId === businessId));
};

const evictTarget = ({ targetType, targetId }) =>
  targetType === "business" ? evictBusiness(targetId) : evictPost(targetId);

export const { useCreateReportMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    createReport: build.mutation({
      query: (report) => post("/reports", report),
      onQueryStarted: dispatchOnSuccess(evictTarget),
      invalidatesTags: ["Appointments", "Business", "Follows", "Notices", "Posts"],
    }),
  }),
});
