import { addDays, dateIn, DAY, HOUR, MINUTE, spanOfDates } from "@citrine/core/time";

import { seededRandom } from "../kit/random.js";

const METHODS = ["card", "card", "card", "cash", "cash", "transfer"];
const STARS = [5, 5, 5, 5, 4];

/**
 * Puts a business's bookings, visits, ratings and cash on the timeline, for `days` counted from today.
 * `clients` book in the app, and the owner books for `records`.
 */
export const planTrade = (
  timeline,
  { owner, business, path, services, team },
  { days, perMember, clients, records = [] },
) => {
  const random = seededRandom(business.name);
  const today = dateIn(business.timezone, timeline.now);

  const finish = async ({ id, price }, client) => {
    const status = random.chance(0.05) ? "no_show" : "completed";
    await owner.post(`/appointments/${id}/status`, { status });
    if (status === "no_show") return;
    if (client) await client.post(`/appointments/${id}/rating`, { stars: random.pick(STARS) });
    const payment = { type: "income", amount: price, method: random.pick(METHODS), appointmentId: id };
    if (Number(price) > 0) await owner.post(`${path}/cash-entries`, payment);
  };

  // Each list is used in rotation, so that nobody has two visits in a row.
  const [clientQueue, recordQueue] = [[...clients], [...records]];
  const takeNextPerson = (queue) => {
    const [person] = queue.splice(random.below(Math.ceil(queue.length / 2)), 1);
    queue.push(person);
    return person;
  };

  const bookOne = async (date, staffId) => {
    const serviceId = random.pick(services).id;
    const { items } = await owner.get(`/staff/${staffId}/slots?date=${date}&serviceId=${serviceId}`);
    if (items.length === 0) return;
    const request = { serviceId, staffId, start: random.pick(items).start };
    const client = records.length > 0 && random.chance(0.7) ? null : takeNextPerson(clientQueue);
    const appointment = await (client
      ? client.post("/appointments", request)
      : owner.post(`${path}/appointments`, {
          ...request,
          clientRecordId: random.chance(0.9) ? takeNextPerson(recordQueue).id : null,
        }));
    if (appointment.status === "pending") {
      if (date > today) return;
      await owner.post(`/appointments/${appointment.id}/status`, { status: "confirmed" });
    }
    timeline.at(appointment.end, () => finish(appointment, client));
  };

  for (const date of days.map((offset) => addDays(today, offset))) {
    const [start, end] = spanOfDates(business.timezone, date);
    for (const { id } of team.flatMap((member) => Array(perMember).fill(member))) {
      timeline.at(Math.min(start, timeline.now) - random.below(3 * DAY), () => bookOne(date, id));
    }
    const expense = { type: "expense", amount: "24.50", method: "cash", description: "Toallas y guantes" };
    if (records.length > 0 && (date === today || random.chance(0.3))) {
      timeline.at(start + 10 * HOUR, () => owner.post(`${path}/cash-entries`, expense));
    }
    if (date < today) timeline.at(end - MINUTE, () => owner.post(`${path}/cash/${date}/close`, {}));
  }
};
