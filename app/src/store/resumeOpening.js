import { paths } from "@citrine/core/paths";
import { isAnyOf } from "@reduxjs/toolkit";

import { pathRequested, selectPendingPath, sessionRestored, signedIn } from "./session";

export const hasBusinessToOpen = (user) => user.role === "business" && user.workplaces.length === 0;

/** Takes someone who signed up as a business, and left before opening it, back to that form when they return. */
export const resumeOpening = ({ listen }) =>
  listen({
    matcher: isAnyOf(sessionRestored, signedIn),
    effect: ({ payload }, { dispatch, getState }) => {
      const isDue = payload?.user && hasBusinessToOpen(payload.user) && !selectPendingPath(getState());
      if (isDue) dispatch(pathRequested(paths.openBusiness()));
    },
  });
