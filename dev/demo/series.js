import { addDays, dateIn, DAY } from "@citrine/core/time";

const INTERVALS_IN_WEEKS = [1, 2, 4];
// Earlier than every other future booking of the demo, since one overlap refuses the whole series.
const BOOKED_DAYS_AGO = 14;

const findFirstStart = async (owner, search) => {
  const { items } = await owner.get(`/staff/${search.staffId}/slots?date=${search.date}&serviceId=${search.serviceId}`);
  return items[0]?.start ?? findFirstStart(owner, { ...search, date: addDays(search.date, 1) });
};

/** Gives up to three members a regular client from tomorrow. */
export const planSeries = (timeline, { owner, business, path, services, team }) =>
  timeline.at(timeline.now - BOOKED_DAYS_AGO * DAY, async () => {
    const date = addDays(dateIn(business.timezone, timeline.now), 1);
    const clients = (await owner.get(`${path}/clients`)).items.filter(({ userId }) => !userId);

    for (const [index, member] of team.slice(0, INTERVALS_IN_WEEKS.length).entries()) {
      const visit = { staffId: member.id, serviceId: services[0].id };
      await owner.post(`${path}/series`, {
        ...visit,
        start: await findFirstStart(owner, { ...visit, date }),
        clientRecordId: clients[index].id,
        intervalWeeks: INTERVALS_IN_WEEKS[index],
        visitCount: 8,
      });
    }
  });
