import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { button, expect, field, heading, radio, tap, test, text } from "../support/journey.js";

// The clock stands at 10:00 on this day.
const TODAY = "2027-06-10";

const tickService = (page, name) => page.getByRole("checkbox", { name }).click();

const setTime = async (page, label, hour, minutes) => {
  await tap(page, new RegExp(`^${label}:`));
  await radio(page, hour).click();
  await radio(page, `:${minutes}`).click();
};

test("a walk-in is in the agenda within four taps, from a free time or from “+”", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  const page = await openPhone(salon.owner);

  for (const [opener, column] of [
    ["Book 10:00, Lucía", "Lucía"],
    ["New appointment", "Marco"],
  ]) {
    await tap(page, opener);
    await tickService(page, "Cut and finish");
    await tap(page, "Book · €25.00");
    await expect(button(page.getByRole("group", { name: column }), /^Walk-in.*10:00 to 11:00/)).toBeInViewport();
  }
});

test("a new client phones for two services that run past closing time", async ({ server, openPhone }) => {
  const salon = await openSalon(server);
  await salon.owner.post(`${salon.path}/services`, { name: "Colour", durationMin: 45, price: "40" });
  const page = await openPhone(salon.owner);

  await tap(page, /Choose a date/);
  await radio(page, "Tuesday 15 June").click();
  await tap(page, "Book 11:00, Lucía");
  await tap(page, "Client: Walk-in");
  await tap(page, "New client");
  await field(page, "Name").fill("Marta Lozano");
  await field(page, "Phone").fill("612 34 56 78");
  await tap(page, "Add client");
  await tickService(page, "Colour");
  await tickService(page, "Cut and finish");
  await setTime(page, "Starts", "11", "05");
  await setTime(page, "Ends", "12", "30");
  await field(page, "Note").fill("Allergic to ammonia");
  await expect(text(page, "This is outside working hours")).toBeVisible();
  await tap(page, "Book · €65.00");

  await tap(page, "Marta Lozano, Colour + Cut and finish, 11:05 to 12:30, Confirmed");
  await expect(text(page, "Allergic to ammonia")).toBeVisible();
  await expect(button(page, /Call.*\+34 612 34 56 78/)).toBeVisible();
});

test("requests arrive while the agenda is open, and the owner answers them", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  const [elena, hugo] = [await signUp(server), await signUp(server, { displayName: "Hugo Torres" })];
  const page = await openPhone(salon.owner);
  await expect(text(page, "No bookings")).toBeVisible();

  const [hers, his] = [await salon.book(elena, "09:00"), await salon.book(hugo, "10:00")];
  await tap(page, "2 requests to approve");
  await tap(page.getByRole("group", { name: "Elena Ruiz" }), "Confirm");
  await tap(page.getByRole("group", { name: "Hugo Torres" }), "Decline");
  await tap(page, "Yes, decline");
  await tap(page, "Back to the agenda");

  await expect(button(page, /to approve/)).toHaveCount(0);
  expect(await elena.get(`/appointments/${hers.id}`)).toMatchObject({ status: "confirmed" });
  expect(await hugo.get(`/appointments/${his.id}`)).toMatchObject({ status: "cancelled" });
});

test("a booking is given to a colleague at a time when they are free", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  await salon.book(await signUp(server), "10:00", { date: TODAY });
  await salon.bookManually("09:45", { date: TODAY, staffId: salon.team[1].id });
  const page = await openPhone(salon.owner);

  await tap(page, /^Elena Ruiz/);
  await tap(page, "Move or reassign");
  await tap(page, "Team member: Lucía");
  await radio(page, /Marco.*Busy/).click();
  await expect(text(page, "This overlaps Walk-in, 09:45 to 10:45.")).toBeVisible();
  await radio(page, "10:45").click();
  await tap(page, "Save");
  await expect(text(page, "With Marco")).toBeVisible();
  await tap(page, "Back");

  await expect(button(page.getByRole("group", { name: "Marco" }), /^Elena Ruiz.*10:45 to 11:45/)).toBeInViewport();
});

test("a team member marks a no-show, which frees the rest of its time", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { team: ["Lucía", "Marco"] });
  await salon.bookManually("09:45", { date: TODAY, staffId: salon.team[1].id });
  const page = await openPhone(await joinTeam(server, salon, salon.team[1]));

  await expect(button(page, /^Walk-in/)).toBeVisible();
  await expect(button(page, /^Book |New appointment/).or(text(page, "Lucía"))).toHaveCount(0);
  await tap(page, /^Walk-in/);
  await expect(button(page, "Complete")).toBeVisible();
  await expect(button(page, /Move|Cancel/)).toHaveCount(0);
  await tap(page, "No-show");
  await tap(page, "Yes, no-show");

  await expect(text(page, "09:45 to 10:00")).toBeVisible();
});

test("an owner on their client side answers a request from its link, and opens its client", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { business: { approveBookings: true } });
  await salon.owner.patch("/me", { role: "client" });
  const { id } = await salon.book(await signUp(server), "10:00");
  const page = await openPhone(salon.owner, { link: `citrine://appointments/${id}` });

  await tap(page, "Confirm");
  await expect(button(page, "Complete")).toBeVisible();
  await tap(page, /^Elena Ruiz/);
  await expect(heading(page, "Elena Ruiz")).toBeVisible();
  await tap(page, "Back");

  await expect(heading(page, "Agenda")).toBeVisible();
});
