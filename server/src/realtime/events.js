// What a use case can hand to `context.publish`. A socket gets an event when it is in one of its rooms.

export const rooms = {
  user: (userId) => `user:${userId}`,
  session: (sessionId) => `session:${sessionId}`,
  slotsOf: (businessId) => `slots:${businessId}`,
  allSlots: "slots",
};

export const noticeStored = ({ id, userId }) => ({ to: [rooms.user(userId)], event: "notification", data: { id } });

export const appointmentChanged = (userIds, { id, businessId, staffId, start, end, status }) => ({
  to: userIds.map(rooms.user),
  event: "appointment_changed",
  data: { id, businessId, staffId, start, end, status },
});

/** Says no more than the slot lists do. */
export const slotTaken = ({ businessId, staffId, start, end }) => ({
  to: [rooms.slotsOf(businessId), rooms.allSlots],
  event: "slot_taken",
  data: { businessId, staffId, start, end },
});

/** Members without an account stand as null among the `userIds`. */
export const teamChanged = (userIds, businessId) => ({
  to: [...new Set(userIds)].filter(Boolean).map(rooms.user),
  event: "team_changed",
  data: { businessId },
});

export const cashChanged = (ownerId, businessId) => ({
  to: [rooms.user(ownerId)],
  event: "cash_changed",
  data: { businessId },
});

export const followChanged = (userIds, businessId) => ({
  to: userIds.map(rooms.user),
  event: "follow_changed",
  data: { businessId },
});

export const buildWaitlistChangedEvent = (userId) => ({
  to: [rooms.user(userId)],
  event: "waitlist_changed",
  data: {},
});

export const sessionEnded = (sessionId) => ({ to: [rooms.session(sessionId)], event: "session_ended" });
