import { fileForm } from "@citrine/dev/kit/caller.js";

import { OWNER, row } from "../row.js";

const booked =
  (request) =>
  ({ appointment }) => ({ clientRecordId: appointment.clientRecordId, ...request });
const addClient = async ({ owner, salon }) => (await owner.post(`${salon.path}/clients`, { name: "Noa García" })).id;

export const rows = [
  row("GET /businesses/:businessId/clients", OWNER),
  row("POST /businesses/:businessId/clients", OWNER, { body: { name: "Noa García" } }),
  row("POST /businesses/:businessId/clients/import", OWNER, { body: fileForm("Name\nNoa García", "clients.csv") }),
  row("GET /clients/:clientRecordId", OWNER, booked()),
  row("PATCH /clients/:clientRecordId", OWNER, booked({ body: { notes: "Prefers mornings" } })),
  row("DELETE /clients/:clientRecordId", OWNER, async (scene) => ({ clientRecordId: await addClient(scene) })),
  row("GET /clients/:clientRecordId/appointments", OWNER, booked()),
  row("POST /clients/:clientRecordId/merge", OWNER, async (scene) =>
    booked({ body: { duplicateId: await addClient(scene) } })(scene),
  ),
];
