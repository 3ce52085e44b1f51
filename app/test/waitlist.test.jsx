import { screen } from "@testing-library/react-native";

import { pressControl } from "./support/pressControl";
import { renderApp } from "./support/renderApp";
import { CLIENT } from "./support/users";

const business = { id: "b", name: "Estudio Alba", phone: "+34910000000", timezone: "Europe/Madrid", currency: "EUR" };
const service = { id: "cut", name: "Cut", durationMin: 60, price: "25.00", active: true, staffIds: ["lucia"] };
const entry = {
  id: "w",
  businessId: "b",
  business,
  serviceId: "cut",
  extraServiceIds: [],
  lines: [service],
  staffId: "lucia",
  staffName: "Lucía",
  date: "2027-06-15",
};
const days = [
  { date: "2027-06-15", open: true, slotCount: 0 },
  { date: "2027-06-16", open: true, slotCount: 0 },
  { date: "2027-06-17", open: false, slotCount: 0 },
];

const answers = {
  "GET /appointments": { items: [], nextCursor: null },
  "GET /waitlist": { items: [entry] },
  "GET /businesses/b": business,
  "GET /businesses/b/services": { items: [service] },
  "GET /businesses/b/staff": { items: [{ id: "lucia", name: "Lucía", serviceIds: ["cut"] }] },
  "GET /businesses/b/availability": { items: days },
  "GET /staff/lucia/slots": { items: [] },
};

beforeEach(async () => {
  await renderApp({ user: CLIENT, now: Date.parse("2027-06-15T05:00Z"), answers });
  await pressControl(/Bookings/, "tab");
  await pressControl(/Cut with Lucía/);
  await screen.findByText("You’re on the waitlist");
});

test("an entry in Bookings opens the picker on its day", () => {
  expect(screen.getByRole("radio", { name: "Tuesday 15 June, Full" })).toBeChecked();
});

test("another full day offers to join its waitlist", async () => {
  await pressControl("Wednesday 16 June, Full", "radio");
  expect(await screen.findByRole("button", { name: /Join the waitlist/ })).toBeOnTheScreen();
});

test("a closed day has no waitlist", async () => {
  await pressControl("Thursday 17 June, Closed", "radio");
  expect(screen.queryByText(/waitlist/)).toBeNull();
});
