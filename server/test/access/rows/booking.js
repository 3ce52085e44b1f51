import { TUESDAY } from "@citrine/dev/kit/salon.js";

import { OWNER, row, SIGNED_IN, TEAM } from "../row.js";

const search =
  (query) =>
  ({ ids }) => ({ query: { serviceId: ids.serviceId, ...query } });
const setTo =
  (status) =>
  async ({ book }) => ({ appointmentId: (await book()).id, body: { status } });

export const rows = [
  row("GET /staff/:staffId/slots", SIGNED_IN, search({ date: TUESDAY })),
  row("GET /businesses/:businessId/slots", SIGNED_IN, search({ date: TUESDAY })),
  row("GET /businesses/:businessId/availability", SIGNED_IN, search({ from: TUESDAY, to: TUESDAY })),
  row("POST /appointments", SIGNED_IN, async ({ salon }) => {
    const date = "2027-06-16";
    return { body: salon.request((await salon.freeTimes({ date }))[0], { date }) };
  }),
  row("POST /businesses/:businessId/appointments", OWNER, ({ salon, ids }) => ({
    body: salon.request("11:00", { staffId: ids.staffId }),
  })),
  row("GET /appointments", SIGNED_IN),
  row("GET /appointments/:appointmentId", ["client", ...TEAM]),
  row("POST /appointments/:appointmentId/status", ["client", "owner"], setTo("cancelled")),
  row("POST /appointments/:appointmentId/status", TEAM, setTo("completed")),
  row("POST /appointments/:appointmentId/reschedule", ["client", "owner"], async ({ book }) => {
    const { id, end } = await book();
    return { appointmentId: id, body: { start: end } };
  }),
  row("POST /appointments/:appointmentId/rating", ["client"], async ({ book, owner }) => {
    const { id } = await book();
    await owner.post(`/appointments/${id}/status`, { status: "completed" });
    return { appointmentId: id, body: { stars: 5 } };
  }),
  row("GET /appointments/:appointmentId/calendar.ics", ["client", ...TEAM]),
];
