import { fireEventAsync, screen } from "@testing-library/react-native";

import { renderApp } from "./support/renderApp";
import { OWNER } from "./support/users";

const PATH = "GET /businesses/business-1";
const answers = {
  [PATH]: {
    ...OWNER.workplaces[0],
    id: "business-1",
    category: "hair",
    address: "Calle del Pez 12",
    phone: "+34910000000",
    point: { lat: 40.4168, lng: -3.7038 },
    followerCount: 0,
  },
  [`${PATH}/services`]: { items: [] },
  [`${PATH}/staff`]: { items: [{ id: "staff-1", name: "Lucía", weeklyHours: [] }] },
};

const press = async (words) => fireEventAsync.press(await screen.findByText(words));

test("on a phone without a map, the details offer the phone's position and never mount the map", async () => {
  const map = { isAvailable: false, View: jest.fn() };
  await renderApp({ user: OWNER, answers, gateways: { map } });
  await press("Manage");
  await press(/Edit details/);

  expect(await screen.findByText("Use my location")).toBeOnTheScreen();
  expect(map.View).not.toHaveBeenCalled();
});

test("the checklist leads to a first service, whose name and length a suggestion fills in", async () => {
  await renderApp({ user: OWNER, answers });
  await press("Finish setting up");
  await press("Colour");

  expect(screen.getByDisplayValue("Colour")).toBeOnTheScreen();
  expect(screen.getByDisplayValue("90")).toBeOnTheScreen();
});

test("an empty list of archived services has no search box", async () => {
  const services = Array.from({ length: 8 }, (_unused, index) => ({
    id: `service-${index}`,
    name: `Service ${index}`,
    durationMin: 30,
    price: "25.00",
    currency: "EUR",
    active: true,
    staffIds: ["staff-1"],
  }));
  await renderApp({ user: OWNER, answers: { ...answers, [`${PATH}/services`]: { items: services } } });
  await press("Manage");
  await press("Services");
  expect(await screen.findByPlaceholderText("Search services")).toBeOnTheScreen();

  await press("Archived");

  expect(screen.queryByPlaceholderText("Search services")).toBeNull();
});
