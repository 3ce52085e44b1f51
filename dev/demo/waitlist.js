import { addDays, dateIn } from "@citrine/core/time";

const DAYS_AHEAD = 4;

/** Fills one of the owner's coming days and puts `clients` on its waitlist. Cancelling a visit there can notify them. */
export const planWaitlist = (timeline, { owner, business, path, services, team }, clients) =>
  timeline.at(timeline.now, async () => {
    const search = { serviceId: services[0].id, staffId: team[0].id };
    const findFreeStart = async (date) =>
      (await owner.get(`/staff/${search.staffId}/slots?date=${date}&serviceId=${search.serviceId}`)).items[0]?.start;

    let date = addDays(dateIn(business.timezone, timeline.now), DAYS_AHEAD);
    while (!(await findFreeStart(date))) date = addDays(date, 1);

    const records = (await owner.get(`${path}/clients?limit=100`)).items.filter(({ userId }) => !userId);
    for (let start = await findFreeStart(date); start; start = await findFreeStart(date)) {
      await owner.post(`${path}/appointments`, { ...search, start, clientRecordId: records.pop().id });
    }
    for (const client of clients) await client.post(`${path}/waitlist`, { ...search, date });
  });
