import { forgetOldCodes } from "./accounts/oneTimeCodes.js";
import { accountRoutes } from "./accounts/routes.js";
import { forgetIdleSessions } from "./accounts/sessions.js";
import { agendaRoutes } from "./agenda/routes.js";
import { lapseRequests } from "./booking/lapseRequests.js";
import { bookingRoutes } from "./booking/routes.js";
import { businessRoutes } from "./businesses/routes.js";
import { cashRoutes } from "./cash/routes.js";
import { clientRoutes } from "./clients/routes.js";
import { discoverRoutes } from "./discover/routes.js";
import { healthRoute } from "./http/health.js";
import { forgetOldReplies } from "./http/idempotency.js";
import { mediaRoutes } from "./media/routes.js";
import { noticeRoutes } from "./notices/routes.js";
import { placeRoutes } from "./places/routes.js";
import { serviceRoutes } from "./services/routes.js";
import { forgetPastClashes } from "./team/affectedBookings.js";
import { forgetOldInviteTries } from "./team/invites.js";
import { teamRoutes } from "./team/routes.js";

export const routes = [
  healthRoute,
  ...accountRoutes,
  ...agendaRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...cashRoutes,
  ...clientRoutes,
  ...discoverRoutes,
  ...mediaRoutes,
  ...noticeRoutes,
  ...placeRoutes,
  ...serviceRoutes,
  ...teamRoutes,
];

/** Queued work by name, each `(context, payload)`. A task that throws is tried again. */
export const tasks = {};

/** Work that falls due with time, each `(context)`. They run every minute, and are safe to run twice at once. */
export const sweeps = [
  lapseRequests,
  forgetOldCodes,
  forgetIdleSessions,
  forgetOldReplies,
  forgetOldInviteTries,
  forgetPastClashes,
];
