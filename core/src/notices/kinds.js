import { paths } from "../paths.js";

// Each kind of notice: its type in the API, the side of the app that lists it, its sound, the toggle in
// `notifPrefs` that silences it (null: none does) and where it leads.

const toClient = {
  type: "booking_change",
  side: "client",
  sound: "appointment",
  toggle: null,
  target: ({ appointmentId }) => paths.booking(appointmentId),
};

const toTeam = {
  type: "booking_change",
  side: "work",
  sound: "business",
  toggle: "business",
  target: ({ appointmentId }) => paths.appointment(appointmentId),
};

const reminder = { ...toClient, type: "reminder", toggle: "reminders" };

const toFollower = { side: "client", sound: "default", toggle: "follows" };

const moderation = { type: "moderation", sound: "default", toggle: null };
const toReporter = { ...moderation, side: "client", target: paths.notifications };
const toAuthor = { ...moderation, side: "work", target: ({ targetId }) => paths.post(targetId) };
const toReportedOwner = { ...toAuthor, target: ({ businessId }) => paths.business(businessId) };

export const NOTICE_KINDS = {
  business_booked: toClient,
  business_series_booked: toClient,
  business_confirmed: toClient,
  business_moved: toClient,
  business_cancelled: toClient,
  business_series_cancelled: toClient,
  business_closed: toClient,
  request_lapsed: toClient,

  reminder_24h: reminder,
  reminder_2h: reminder,
  slot_freed: { ...toClient, type: "slot_freed", sound: "default", target: paths.pickTime },

  team_booked: toTeam,
  team_series_booked: toTeam,
  team_requested: toTeam,
  team_moved: toTeam,
  team_cancelled: toTeam,
  team_series_cancelled: toTeam,
  team_client_deleted: toTeam,
  team_member_deleted: toTeam,
  team_request_lapsed: toTeam,

  post_hidden: toAuthor,
  post_restored: toAuthor,
  story_hidden: toAuthor,
  story_restored: toAuthor,
  business_hidden: toReportedOwner,
  business_restored: toReportedOwner,
  report_actioned: toReporter,
  report_reviewed: toReporter,

  new_post: { ...toFollower, type: "new_post", target: ({ postId }) => paths.post(postId) },
  follow_accepted: { ...toFollower, type: "follow_accepted", target: ({ businessId }) => paths.business(businessId) },
  follow_request: {
    ...toTeam,
    type: "follow_request",
    sound: "default",
    target: ({ businessId }) => paths.followRequests(businessId),
  },
};
