import { cashBookOf } from "@citrine/dev/kit/cash.js";

import { OWNER, row } from "../row.js";

const dayKey = "2027-06-09";

export const rows = [
  row("GET /businesses/:businessId/cash", OWNER),
  row("GET /businesses/:businessId/cash/:dayKey", OWNER, { dayKey }),
  row("POST /businesses/:businessId/cash/:dayKey/close", OWNER, { dayKey }),
  row("POST /businesses/:businessId/cash/:dayKey/reopen", OWNER, async ({ server, salon }) => {
    await cashBookOf(server, salon).close({}, dayKey);
    return { dayKey };
  }),
  row("POST /businesses/:businessId/cash-entries", OWNER, { body: { type: "income", amount: "25", method: "card" } }),
  row("POST /businesses/:businessId/cash-entries/:entryId/void", OWNER, async ({ server, salon }) => ({
    entryId: (await cashBookOf(server, salon).add()).id,
    body: { reason: "Entered twice" },
  })),
  row("GET /businesses/:businessId/awaiting-payment", OWNER),
  row("POST /businesses/:businessId/awaiting-payment/:appointmentId/no-charge", OWNER, async ({ member, ids }) => {
    await member.post(`/appointments/${ids.appointmentId}/status`, { status: "completed" });
  }),
];
