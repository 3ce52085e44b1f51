import { toMs } from "@citrine/core/time";

import { notify } from "../notices/notify.js";
import { appointmentChanged, slotTaken } from "../realtime/events.js";

// For each change, the kind of notice that the client and the team get.
const NOTICES = {
  booked: { client: "business_booked", team: "team_booked" },
  requested: { team: "team_requested" },
  confirmed: { client: "business_confirmed" },
  moved: { client: "business_moved", team: "team_moved" },
  cancelled: { client: "business_cancelled", team: "team_cancelled" },
  lapsed: { client: "request_lapsed", team: "team_request_lapsed" },
  client_deleted: { team: "team_client_deleted" },
  completed: {},
  no_show: {},
};

// The kinds that replace those above when a notice covers several visits.
const SERIES_NOTICES = {
  booked: { client: "business_series_booked", team: "team_series_booked" },
  cancelled: { client: "business_series_cancelled", team: "team_series_cancelled" },
};

const TAKES_A_SLOT = ["booked", "requested", "moved"];

const toUniqueIds = (userIds) => [...new Set(userIds)].filter(Boolean);

const getAudiences = (appointment, before = appointment) => ({
  client: toUniqueIds([appointment.clientId]),
  team: toUniqueIds([appointment.ownerId, appointment.staffUserId, before.staffUserId]),
});

const excludeActor = ({ user }, userIds) => userIds.filter((userId) => userId !== user?.id);

// A booking that is entered after its end only completes the records.
const needsNotice = ({ now }, change, { end }) => change !== "booked" || toMs(end) > toMs(now);

const publishChange = ({ publish }, change, appointment, audiences) => {
  publish(appointmentChanged(toUniqueIds([...audiences.client, ...audiences.team]), appointment));
  if (TAKES_A_SLOT.includes(change)) publish(slotTaken(appointment));
};

const sendNotice = (context, kind, userIds, { id, businessId, staffId, start }, facts) =>
  notify(context, kind, { userIds, businessId, appointmentId: id, staffId, facts: { start, ...facts } });

/** Publishes `change` and notifies every party except its author. `before` is the appointment before the change. */
export const announce = async (context, change, appointment, before = appointment) => {
  const audiences = getAudiences(appointment, before);
  publishChange(context, change, appointment, audiences);
  if (!needsNotice(context, change, appointment)) return;

  for (const [audience, kind] of Object.entries(NOTICES[change])) {
    await sendNotice(context, kind, excludeActor(context, audiences[audience]), appointment);
  }
};

/** Like `announce` for `appointments` in start order. Each user gets one notice, for the visits that concern them. */
export const announceSeries = async (context, change, appointments) => {
  appointments.forEach((appointment) => publishChange(context, change, appointment, getAudiences(appointment)));
  const visits = appointments.filter((appointment) => needsNotice(context, change, appointment));

  for (const [audience, seriesKind] of Object.entries(SERIES_NOTICES[change])) {
    const getUserIds = (visit) => excludeActor(context, getAudiences(visit)[audience]);
    for (const userId of toUniqueIds(visits.flatMap(getUserIds))) {
      const userVisits = visits.filter((visit) => getUserIds(visit).includes(userId));
      const kind = userVisits.length > 1 ? seriesKind : NOTICES[change][audience];
      await sendNotice(context, kind, [userId], userVisits[0], { visitCount: userVisits.length });
    }
  }
};
