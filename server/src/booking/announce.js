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
  completed: {},
  no_show: {},
};

const TAKES_A_SLOT = ["booked", "requested", "moved"];

const present = (userIds) => [...new Set(userIds)].filter(Boolean);

/** Tells everyone concerned, but for whoever made the change. `before` is the appointment as it stood. */
export const announce = async (context, change, appointment, before = appointment) => {
  const { id, businessId, staffId, start } = appointment;
  const audiences = {
    client: present([appointment.clientId]),
    team: present([appointment.ownerId, appointment.staffUserId, before.staffUserId]),
  };

  context.publish(appointmentChanged(present([...audiences.client, ...audiences.team]), appointment));
  if (TAKES_A_SLOT.includes(change)) context.publish(slotTaken(appointment));

  // Writing up a visit that is already over is book-keeping, not news.
  if (change === "booked" && toMs(appointment.end) <= toMs(context.now)) return;

  for (const [audience, kind] of Object.entries(NOTICES[change])) {
    const userIds = audiences[audience].filter((userId) => userId !== context.user?.id);
    await notify(context, kind, { userIds, businessId, appointmentId: id, staffId, facts: { start } });
  }
};
