import { formatsFor } from "@citrine/core/format";
import { dayNumberOf, instantAt, minuteOfTime, toIso } from "@citrine/core/time";

import { MADRID, signUp } from "./people.js";

export const TUESDAY = "2027-06-15";

export const everyDay = (start, end) => [0, 1, 2, 3, 4, 5, 6].map((weekday) => ({ weekday, start, end }));

/**
 * Opens a business through the API. Unless told otherwise it is in Madrid, with a 60-minute service at €25 and the
 * owner working 09:00–12:00 every day. The first of `team` is the owner.
 */
export const openSalon = async (server, options = {}) => {
  const { team: names = ["Lucía"], weeklyHours = everyDay("09:00", "12:00") } = options;
  const owner = await signUp(server, { role: "business", displayName: names[0], ...options.owner });
  const business = await owner.post("/businesses", {
    name: "Estudio Alba",
    category: "hair",
    address: "Calle del Pez 12",
    country: "ES",
    phone: "+34910000000",
    point: MADRID,
    ...options.business,
  });
  const path = `/businesses/${business.id}`;
  const service = await owner.post(`${path}/services`, {
    name: "Cut and finish",
    durationMin: 60,
    price: "25.00",
    ...options.service,
  });

  const work = { serviceIds: [service.id], weeklyHours };
  const [ownerAsMember] = (await owner.get(`${path}/staff`)).items;
  const team = [await owner.patch(`/staff/${ownerAsMember.id}`, work)];
  for (const name of names.slice(1)) team.push(await owner.post(`${path}/staff`, { name, ...work }));

  /** The instant at which the business's clocks show that time. */
  const at = (time, date = TUESDAY) => toIso(instantAt(business.timezone, dayNumberOf(date), minuteOfTime(time)));
  const request = (time, { date, ...rest } = {}) => ({ serviceId: service.id, start: at(time, date), ...rest });

  return {
    owner,
    business,
    path,
    service,
    team,
    at,
    request,
    book: (client, time, details) => client.post("/appointments", request(time, details)),
    bookManually: (time, details) =>
      owner.post(`${path}/appointments`, request(time, { staffId: team[0].id, ...details })),
    /** The free starts as local times, for anyone in the team. */
    freeTimes: async (query = {}) => {
      const search = new URLSearchParams({ date: TUESDAY, serviceId: service.id, ...query });
      const { items } = await owner.get(`${path}/slots?${search}`);
      return items.map(({ start }) => formatsFor("en").time(start, business.timezone));
    },
  };
};
