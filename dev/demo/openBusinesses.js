import { signUp } from "../kit/people.js";
import { LOGINS } from "./logins.js";
import { MENUS } from "./menus.js";
import { uploadDrawing } from "./pictures.js";

const shift = (weekdays, start, end) => weekdays.map((weekday) => ({ weekday, start, end }));

const ROTAS = [
  [...shift([1, 2, 3, 4, 5, 6], "09:00", "14:00"), ...shift([1, 2, 3, 4, 5], "16:30", "20:00")],
  shift([2, 3, 4, 5, 6], "11:00", "21:00"),
  [...shift([1, 3, 4, 5], "10:00", "18:00"), ...shift([0], "10:00", "15:00")],
];

const openBusiness = async (server, town, row, index) => {
  const [name, category, address, postcode, lat, lng, teamNames, settings] = row;
  const [ownerName, ...colleagues] = teamNames.split(" ");
  const login = [LOGINS.owner, LOGINS.privateOwner].find(({ displayName }) => displayName === ownerName);
  const owner = await signUp(server, {
    role: "business",
    displayName: ownerName,
    locale: town.locale,
    notifPrefs: { messages: Boolean(login) },
    ...login,
  });

  const business = await owner.post("/businesses", {
    ...{ name, category, address, postcode, country: town.country, point: { lat, lng } },
    phone: `${town.phonePrefix}${10 + index}`,
    pictureUrl: await uploadDrawing(owner, category, name),
    ...settings,
  });
  const path = `/businesses/${business.id}`;

  const services = [];
  for (const [serviceName, durationMin, price] of MENUS[town.locale][category]) {
    services.push(await owner.post(`${path}/services`, { name: serviceName, durationMin, price: String(price) }));
  }

  const getAssignment = (memberIndex) => ({
    serviceIds: services.map(({ id }) => id),
    weeklyHours: ROTAS[(index + memberIndex) % ROTAS.length],
  });
  const [ownerAsMember] = (await owner.get(`${path}/staff`)).items;
  const team = [await owner.patch(`/staff/${ownerAsMember.id}`, getAssignment(0))];
  for (const colleague of colleagues)
    team.push(await owner.post(`${path}/staff`, { name: colleague, ...getAssignment(team.length) }));

  return { town, owner, business, path, services, team };
};

/** Opens every town's businesses. The first is the one that the demo logins work at. */
export const openBusinesses = (server, towns) =>
  Promise.all(towns.flatMap((town) => town.businesses.map((row, index) => openBusiness(server, town, row, index))));
