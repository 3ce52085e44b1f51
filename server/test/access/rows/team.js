import { openSalon } from "@citrine/dev/kit/salon.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { OWNER, row, SIGNED_IN } from "../row.js";

const addNoa = ({ owner, path }) => owner.post(`${path}/staff`, { name: "Noa" });

export const rows = [
  row("GET /businesses/:businessId/staff", SIGNED_IN),
  row("POST /businesses/:businessId/staff", OWNER, { body: { name: "Noa" } }),
  row("GET /staff/:staffId", OWNER),
  row("PATCH /staff/:staffId", OWNER, { body: { name: "Marcos" } }),
  row("DELETE /staff/:staffId", OWNER),

  row("POST /staff/:staffId/invite", OWNER, async ({ salon }) => ({ staffId: (await addNoa(salon)).id })),
  row("POST /invites/accept", SIGNED_IN, async ({ server }) => {
    const elsewhere = await openSalon(server);
    return { body: await elsewhere.owner.post(`/staff/${(await addNoa(elsewhere)).id}/invite`) };
  }),

  row("GET /businesses/:businessId/time-off", OWNER),
  row("POST /businesses/:businessId/time-off", OWNER, ({ salon }) => ({
    body: { start: salon.at("09:00"), end: salon.at("10:00") },
  })),
  row("DELETE /time-off/:timeOffId", OWNER, async ({ salon }) => ({
    timeOffId: (await takeDayOff(salon, salon.team[1])).id,
  })),

  row("GET /businesses/:businessId/affected-bookings", OWNER),
  row("POST /businesses/:businessId/affected-bookings/hand-over", OWNER, async ({ salon, appointment }) => {
    await takeDayOff(salon, salon.team[1]);
    return { body: { appointmentIds: [appointment.id] } };
  }),
  row("POST /businesses/:businessId/affected-bookings/:appointmentId/keep", OWNER),
];
