import { forgetOldCodes } from "./accounts/oneTimeCodes.js";
import { accountRoutes } from "./accounts/routes.js";
import { forgetIdleSessions } from "./accounts/sessions.js";
import { agendaRoutes } from "./agenda/routes.js";
import { lapseRequests } from "./booking/lapseRequests.js";
import { bookingRoutes } from "./booking/routes.js";
import { businessRoutes } from "./businesses/routes.js";
import { cashRoutes } from "./cash/routes.js";
import { clientRoutes } from "./clients/routes.js";
import { deleteAccount } from "./deletion/deleteAccount.js";
import { deletionRoutes } from "./deletion/routes.js";
import { discoverRoutes } from "./discover/routes.js";
import { exportRoutes } from "./exports/routes.js";
import { followingRoutes } from "./following/routes.js";
import { healthRoute } from "./http/health.js";
import { forgetOldReplies } from "./http/idempotency.js";
import { insightRoutes } from "./insights/routes.js";
import { unlockAbandonedJobs } from "./jobs/unlockAbandonedJobs.js";
import { removeUnusedMedia } from "./media/removeUnusedMedia.js";
import { mediaRoutes } from "./media/routes.js";
import { sendNoticeCopy } from "./messages/sendNoticeCopy.js";
import { consolePages } from "./moderation/console/pages.js";
import { deleteExpiredModeratorSessions } from "./moderation/moderators/sessions.js";
import { reportRoutes } from "./moderation/routes.js";
import { noticeRoutes } from "./notices/routes.js";
import { placeRoutes } from "./places/routes.js";
import { reminderRoutes } from "./reminders/routes.js";
import { sendDueReminders } from "./reminders/sendDueReminders.js";
import { seriesRoutes } from "./series/routes.js";
import { serviceRoutes } from "./services/routes.js";
import { sharingPages } from "./sharing/pages.js";
import { sharingRoutes } from "./sharing/routes.js";
import { announcePost } from "./showcase/announcePost.js";
import { removeExpiredStories } from "./showcase/removePosts.js";
import { showcaseRoutes } from "./showcase/routes.js";
import { forgetPastClashes } from "./team/affectedBookings.js";
import { forgetOldInviteTries } from "./team/invites.js";
import { teamRoutes } from "./team/routes.js";
import { checkWaitlist } from "./waitlist/checkWaitlist.js";
import { removeExpiredWaitlistEntries } from "./waitlist/removeEntries.js";
import { waitlistRoutes } from "./waitlist/routes.js";
import { legalPages } from "./web/legalPages.js";

export const routes = [
  healthRoute,
  ...accountRoutes,
  ...agendaRoutes,
  ...bookingRoutes,
  ...businessRoutes,
  ...cashRoutes,
  ...clientRoutes,
  ...deletionRoutes,
  ...discoverRoutes,
  ...exportRoutes,
  ...followingRoutes,
  ...insightRoutes,
  ...mediaRoutes,
  ...noticeRoutes,
  ...placeRoutes,
  ...reportRoutes,
  ...reminderRoutes,
  ...seriesRoutes,
  ...serviceRoutes,
  ...sharingRoutes,
  ...showcaseRoutes,
  ...teamRoutes,
  ...waitlistRoutes,
];

/** The HTML pages, declared with web/page.js. */
export const pages = [...consolePages, ...legalPages, ...sharingPages];

/** Queued work by name, each `(context, payload, job)`. A task that throws is tried again. */
export const tasks = { announcePost, checkWaitlist, deleteAccount };

/** Tasks that wait on a gateway. Each has its own workers, so a gateway that hangs delays nothing else. */
export const deliveryTasks = { sendMailCopy: sendNoticeCopy, sendSmsCopy: sendNoticeCopy };

/** Work that falls due with time, each `(context)`. They run every minute, and are safe to run twice at once. */
export const sweeps = [
  sendDueReminders,
  lapseRequests,
  unlockAbandonedJobs,
  forgetOldCodes,
  forgetIdleSessions,
  deleteExpiredModeratorSessions,
  forgetOldReplies,
  forgetOldInviteTries,
  forgetPastClashes,
  removeExpiredStories,
  removeExpiredWaitlistEntries,
  removeUnusedMedia,
];
