import { api, TAGS } from "../api/api";
import { connectionDoubted, selectIsOnline } from "./connection";
import { selectToken, signedOut } from "./session";

// What each event from the server puts out of date.
const STALE_AFTER = {
  // Anything may have happened while there was no socket.
  ready: TAGS,
  appointment_changed: ["Appointments", "Slots"],
  team_changed: ["Me", "Team", "Appointments", "Slots"],
  cash_changed: ["Cash", "Appointments"],
  follow_changed: ["Business", "Follows", "Posts", "Notices"],
  slot_taken: ["Slots"],
  waitlist_changed: ["Waitlist", "Slots"],
};

/** Holds the socket open while someone is signed in, and refetches what its events change. */
export const followEvents = ({ store: { dispatch }, listen, socket }) => {
  const subscriptions = [
    ...Object.entries(STALE_AFTER).map(([event, tags]) =>
      socket.on(event, () => dispatch(api.util.invalidateTags(tags))),
    ),
    socket.on("notification", ({ type }) => {
      if (type === "moderation") dispatch(api.util.invalidateTags(["Business", "Posts"]));
    }),
    socket.on("dropped", () => dispatch(connectionDoubted())),
    socket.on("refused", () => dispatch(signedOut())),
  ];

  listen({
    predicate: (_action, state, before) =>
      selectToken(state) !== selectToken(before) || (selectIsOnline(state) && !selectIsOnline(before)),
    effect: (_action, { getState }) => socket.signInAs(selectToken(getState())),
  });

  return () => {
    subscriptions.forEach((unsubscribe) => unsubscribe());
    socket.signInAs(null);
  };
};

/** Asks to hear of the slots taken at one business, or null for none. */
export const watchSlots =
  (businessId) =>
  (_dispatch, _getState, { socket }) =>
    socket.watch(businessId);
