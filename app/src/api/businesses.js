import { paths } from "@citrine/core/paths";

import { pathRequested, sideChosen, userLoaded } from "../store/session";
import { api } from "./api";
import { get, patch, post } from "./http";

/** Opens a business and moves to its side. The navigation restarts there, so the setup goes on as a pending path. */
const openAndEnter = async (details, { dispatch }, _options, send) => {
  const opened = await send(post("/businesses", details));
  if (opened.error) return opened;
  const me = await send(get("/me"));
  if (me.error) return me;

  dispatch(userLoaded(me.data));
  dispatch(sideChosen(opened.data.id));
  dispatch(pathRequested(paths.setUpBusiness()));
  return opened;
};

export const { useBusinessQuery, useOpenBusinessMutation, useChangeBusinessMutation } = api.injectEndpoints({
  endpoints: (build) => ({
    business: build.query({ query: (businessId) => get(`/businesses/${businessId}`), providesTags: ["Business"] }),
    openBusiness: build.mutation({ queryFn: openAndEnter }),
    changeBusiness: build.mutation({
      query: ({ businessId, ...changes }) => patch(`/businesses/${businessId}`, changes),
      // A switch moves at once, and moves back if the change is refused.
      onQueryStarted: ({ businessId, ...changes }, { dispatch, queryFulfilled }) => {
        const shown = dispatch(api.util.updateQueryData("business", businessId, (saved) => ({ ...saved, ...changes })));
        queryFulfilled.catch(shown.undo);
      },
      invalidatesTags: ["Business", "Me", "Services", "Appointments", "Slots"],
    }),
  }),
});
