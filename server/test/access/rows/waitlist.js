import { row, SIGNED_IN } from "../row.js";

/** A request for a service that is longer than any shift, so that every day is full. */
const buildRequest = async ({ salon }) => {
  const service = { name: "Braids", durationMin: 480, price: "90", staffIds: [salon.team[0].id] };
  return { serviceId: (await salon.owner.post(`${salon.path}/services`, service)).id, date: "2027-06-16" };
};

export const rows = [
  row("POST /businesses/:businessId/waitlist", SIGNED_IN, async (scene) => ({ body: await buildRequest(scene) })),
  row("GET /waitlist", SIGNED_IN),
  row("DELETE /waitlist/:waitlistEntryId", ["client"], async (scene) => {
    const entry = await scene.client.post(`${scene.salon.path}/waitlist`, await buildRequest(scene));
    return { waitlistEntryId: entry.id };
  }),
];
