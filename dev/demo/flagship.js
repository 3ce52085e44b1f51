import { addDays, dateIn, DAY, HOUR } from "@citrine/core/time";

import { signUp } from "../kit/people.js";
import { LOGINS } from "./logins.js";
import { uploadDrawing } from "./pictures.js";
import { planTrade } from "./trade.js";

const DAYS_AHEAD = 7;
const REGULARS = 48;

const addRegulars = ({ owner, path, town: { people } }) =>
  Promise.all(
    Array.from({ length: REGULARS }, (_unused, index) => {
      const [firstName] = people[index % people.length].split(" ");
      const [, surname] = people[(index + 1 + Math.floor(index / people.length) * 5) % people.length].split(" ");
      return owner.post(`${path}/clients`, { name: `${firstName} ${surname}`, phone: `+34600000${100 + index}` });
    }),
  );

const bookFirstFree = async (client, { path, services: [service] }, date) => {
  const { items } = await client.get(`${path}/slots?date=${date}&serviceId=${service.id}`);
  if (items.length === 0) return bookFirstFree(client, { path, services: [service] }, addDays(date, 1));
  return client.post("/appointments", { serviceId: service.id, start: items[0].start });
};

const POST_BOOKING_COUNT = 12;

/** Upcoming appointments booked from the salon's newest posts over the last few days. */
const planPostBookings = (timeline, { owner, path, business }, clients) => {
  for (let index = 0; index < POST_BOOKING_COUNT; index += 1) {
    timeline.at(timeline.now - index * 16 * HOUR, async () => {
      const { items: posts } = await owner.get(`${path}/posts?limit=3`);
      const { id: postId, serviceId } = posts[index % posts.length];
      const date = addDays(dateIn(business.timezone, timeline.now), 2 + index);
      const [slot] = (await owner.get(`${path}/slots?date=${date}&serviceId=${serviceId}`)).items;
      if (slot) await clients[index % clients.length].post("/appointments", { serviceId, postId, start: slot.start });
    });
  }
};

/** The salon of the demo logins: a busy agenda, a client list, and a past and a coming visit for each demo client. */
export const planFlagship = async (server, timeline, salon, { townsfolk, demoClients, historyDays }) => {
  const { owner, business, team } = salon;
  const colleague = await signUp(server, { role: "staff", ...LOGINS.staff });
  await colleague.post("/invites/accept", await owner.post(`/staff/${team[1].id}/invite`));
  await owner.patch("/me", { avatarUrl: await uploadDrawing(owner, "hair", "Lucía") });
  await colleague.patch("/me", { avatarUrl: await uploadDrawing(colleague, "barber", "Marco") });
  for (const client of demoClients) {
    await client.patch("/me", { avatarUrl: await uploadDrawing(client, "hair", client.identifier) });
  }

  const days = Array.from({ length: historyDays + DAYS_AHEAD }, (_unused, index) => index - historyDays + 1);
  planTrade(timeline, salon, { days, perMember: 4, clients: townsfolk, records: await addRegulars(salon) });
  planPostBookings(timeline, salon, townsfolk);

  // Only the last two days' notices are still unread.
  for (const person of [owner, colleague, ...demoClients]) {
    timeline.at(timeline.now - 2 * DAY, () => person.post("/notifications/read", {}));
  }

  const today = dateIn(business.timezone, timeline.now);
  for (const client of demoClients) {
    timeline.at(timeline.now - 30 * DAY, async () => {
      const { id, end, price } = await bookFirstFree(client, salon, addDays(today, -24));
      timeline.at(end, async () => {
        await owner.post(`/appointments/${id}/status`, { status: "completed" });
        await owner.post(`${salon.path}/cash-entries`, {
          type: "income",
          amount: price,
          method: "card",
          appointmentId: id,
        });
      });
    });
    timeline.at(timeline.now - 5 * HOUR, () => bookFirstFree(client, salon, addDays(today, 2)));
  }
};
