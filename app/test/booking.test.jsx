import { fireEventAsync, screen } from "@testing-library/react-native";
import { Platform } from "react-native";

import { fakeGateways } from "./support/fakeGateways";
import { renderApp } from "./support/renderApp";
import { NOW, SALON_RESPONSES } from "./support/salonResponses";
import { CLIENT } from "./support/users";

const LOCATED_CLIENT = { ...CLIENT, homePoint: { lat: 40.4168, lng: -3.7038 } };

const slot = { start: "2027-06-15T08:00:00.000Z", end: "2027-06-15T09:00:00.000Z" };
const terms = { timezone: "Europe/Madrid", currency: "EUR", price: "25.00" };
const business = {
  ...terms,
  id: "b",
  name: "Estudio Alba",
  phone: "+34910000000",
  address: "Pez 12",
  point: { lat: 40, lng: -3 },
};
const service = { ...terms, id: "cut", name: "Cut", durationMin: 60, active: true, staffIds: ["Lucía", "Marco"] };
const booking = {
  ...terms,
  ...slot,
  id: "a",
  business,
  lines: [service],
  staffName: "Lucía",
  status: "confirmed",
  note: "",
};

const answers = {
  "GET /businesses/b": business,
  "GET /businesses/b/services": { items: [service] },
  "GET /businesses/b/staff": { items: service.staffIds.map((id) => ({ id, name: id, serviceIds: ["cut"] })) },
  "GET /businesses/b/availability": { items: [{ date: "2027-06-15", open: true, slotCount: 1 }] },
  "GET /businesses/b/slots": { items: [slot] },
  "POST /appointments": booking,
  "GET /appointments/a": booking,
};

const openLink = (link, answerOverrides) => {
  const links = { ...fakeGateways().links, initialUrl: async () => link };
  return renderApp({
    user: CLIENT,
    now: Date.parse("2027-06-15T05:00Z"),
    answers: { ...answers, ...answerOverrides },
    gateways: { links },
  });
};

const press = async (role, name) => fireEventAsync.press(await screen.findByRole(role, { name }));

test("every step of a booking renders on a phone, and directions open its own maps app", async () => {
  const { gateways } = await openLink("citrine://book/b");

  await press("checkbox", /Cut/);
  await press("button", "Continue");
  await press("radio", /Any professional/);
  await press("radio", "10:00");
  await press("button", "Confirm booking");
  await press("button", /Directions/);

  expect(gateways.links.open).toHaveBeenCalledWith(
    { ios: "maps://?daddr=40,-3", android: "geo:40,-3?q=40,-3" }[Platform.OS],
  );
  expect(gateways.crashReports.record).not.toHaveBeenCalled();
});

test.each(["date=2027-06-15", "staffId=any", "date=2020-01-01"])(
  "a link with a service and %s opens on the times",
  async (query) => {
    await openLink(`citrine://book/b?serviceId=cut&${query}`);
    expect(await screen.findByRole("radio", { name: "10:00" })).toBeOnTheScreen();
  },
);

test.each(["citrine://b/b", "citrine://book/b?serviceId=cut"])(
  "%s tells a blocked client that they cannot book",
  async (link) => {
    await openLink(link, {
      "GET /businesses/b": { ...business, category: "hair", blocked: true },
      "GET /businesses/b/opening": { weeklyHours: [], opensAt: null, closesAt: null, bookableServiceIds: ["cut"] },
    });

    expect(await screen.findByText(/can’t follow or book/)).toBeOnTheScreen();
    expect(screen.queryByRole("button", { name: "Book" })).toBeNull();
  },
);

test("Book skips the service step when the business has one service", async () => {
  await renderApp({ user: LOCATED_CLIENT, now: Date.parse(NOW), answers: SALON_RESPONSES });
  await fireEventAsync.press(await screen.findByText("Estudio Alba"));
  await press("button", "Book");

  expect(await screen.findByRole("heading", { name: "Choose a time" })).toBeOnTheScreen();
});

test("Discover's map frames the nearest results and not a distant one", async () => {
  const [result] = SALON_RESPONSES["GET /businesses"].items;
  const items = [1, 1, 1, 1, 1, 1, 9].map((distanceKm, index) => ({ ...result, id: `business-${index}`, distanceKm }));
  const map = { isAvailable: true, View: jest.fn(() => null) };
  const responses = { ...SALON_RESPONSES, "GET /businesses": { items, nextCursor: null } };
  await renderApp({ user: LOCATED_CLIENT, now: Date.parse(NOW), answers: responses, gateways: { map } });
  await screen.findAllByText("Estudio Alba");

  const [{ viewKm }] = map.View.mock.lastCall;
  expect(viewKm).toBeLessThan(2);
});
