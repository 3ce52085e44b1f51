import { signUp } from "@citrine/dev/kit/people.js";
import { everyDay, openSalon } from "@citrine/dev/kit/salon.js";

import { expectBooked, startBooking, times, TUESDAYS_ONLY } from "../support/booking.js";
import { button, expect, field, radio, tab, tap, test, text } from "../support/journey.js";

test("acceptance 3: a client is offered 09:00 to 11:00, books, and the owner's open agenda shows it", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { ...TUESDAYS_ONLY, team: ["Lucía", "Marco"] });
  await server.setClock(salon.at("06:00"));
  const [client, agenda] = await Promise.all([signUp(server), openPhone(salon.owner)]);
  const page = await openPhone(client);

  await tap(page, /Estudio Alba.*Hair/);
  await tap(page, /^Cut and finish/);
  await radio(page, "Marco").click();
  await expect(times(page)).toHaveText([
    "09:00",
    "09:15",
    "09:30",
    "09:45",
    "10:00",
    "10:15",
    "10:30",
    "10:45",
    "11:00",
  ]);
  await radio(page, "10:00").click();
  await field(page, /Note/).fill("Just the ends");
  await expect(text(agenda, "Marco")).toBeVisible();
  await tap(page, "Confirm booking");

  await expectBooked(page, "Tue 15 Jun, 10:00");
  await expect(button(agenda, /Elena Ruiz/)).toBeVisible();
  expect((await client.get("/appointments")).items).toMatchObject([
    { start: salon.at("10:00"), staffName: "Marco", note: "Just the ends" },
  ]);
});

test("acceptance 4: of two clients who confirm one time at once, one is told and keeps their note", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, TUESDAYS_ONLY);
  const clients = await Promise.all([signUp(server), signUp(server)]);
  const pages = await Promise.all(clients.map((client) => startBooking(openPhone, client, salon)));
  for (const page of pages) {
    await radio(page, "10:00").click();
    await field(page, /Note/).fill("Just the ends");
  }

  const answers = pages.map((page) => page.waitForResponse((answer) => answer.request().method() === "POST"));
  await Promise.all(pages.map((page) => tap(page, "Confirm booking")));
  const statuses = (await Promise.all(answers)).map((answer) => answer.status());
  expect(statuses.toSorted()).toEqual([201, 409]);
  const [winner, loser] = [201, 409].map((status) => pages[statuses.indexOf(status)]);

  await expectBooked(winner, "Tue 15 Jun, 10:00");
  await expect(text(loser, "That time was just taken")).toBeVisible();
  await expect(times(loser)).toHaveText(["09:00", "11:00"]);

  await radio(loser, "11:00").click();
  await expect(field(loser, /Note/)).toHaveValue("Just the ends");
  await tap(loser, "Confirm booking");
  await expectBooked(loser, "Tue 15 Jun, 11:00");
});

test("the picker opens on the first free day, and follows the bookings of others", async ({ server, openPhone }) => {
  const salon = await openSalon(server, TUESDAYS_ONLY);
  const page = await startBooking(openPhone, await signUp(server), salon);
  await expect(radio(page, "Tuesday 15 June, 9 free times")).toBeChecked();
  await expect(radio(page, "Monday 14 June, Closed")).toBeVisible();

  await salon.bookManually("10:00");
  await expect(times(page)).toHaveText(["09:00", "11:00"]);
  await Promise.all([salon.bookManually("09:00"), salon.bookManually("11:00")]);
  await expect(radio(page, "Tuesday 15 June, Full")).toBeChecked();

  await tap(page, "See Tuesday 22 June");
  await expect(times(page)).toHaveCount(9);
  await expect(radio(page, /Tuesday 22 June/)).toBeInViewport();
});

test("a phone in Mexico City shows Madrid's times, and a retry after a lost reply books once", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { weeklyHours: everyDay("07:00", "08:00") });
  const client = await signUp(server);
  const page = await startBooking(openPhone, client, salon, { timezoneId: "America/Mexico_City" });

  await radio(page, /Tuesday 15 June/).click();
  await expect(text(page, "Time zone: Madrid")).toBeVisible();
  await radio(page, "07:00").click();

  await page.route("**/appointments", (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await tap(page, "Confirm booking");
  await expect(page.getByRole("alert")).toBeVisible();
  await tap(page, "Confirm booking");
  await expectBooked(page, "Tue 15 Jun, 07:00");

  await tap(page, "Back");
  await tab(page, "Bookings").click();
  await expect(button(page, /Tue 15 Jun, 07:00.*Time zone: Madrid/)).toHaveCount(1);
});

test("several services make one visit with someone who offers them all, and its clean-up never shows", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, { ...TUESDAYS_ONLY, team: ["Lucía", "Marco"] });
  const [lucia, marco] = salon.team.map(({ id }) => id);
  const addService = (service) =>
    salon.owner.post(`${salon.path}/services`, { durationMin: 30, price: "12.50", ...service });
  const beard = await addService({ name: "Beard trim", bufferMin: 15, staffIds: [marco] });
  await addService({ name: "Colour", staffIds: [lucia] });
  const page = await startBooking(openPhone, await signUp(server), salon, { services: [/Cut/, /Beard/] });

  await expect(times(page).last()).toHaveText("10:30");
  await tap(page, "Back");
  await expect(page.getByRole("checkbox", { name: /Colour.*separate booking/ })).toBeDisabled();
  await tap(page, "Continue");
  await radio(page, "09:00").click();
  await tap(page, "Confirm booking");

  await expectBooked(page, "Tue 15 Jun, 09:00");
  for (const words of ["09:00 to 10:30", "With Marco", "€37.50"]) await expect(text(page, words)).toBeVisible();
  expect((await salon.freeTimes({ serviceId: beard.id }))[0]).toBe("10:45");
});

test("a service that is withdrawn while it is being booked leads back to the choice of services", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, TUESDAYS_ONLY);
  const page = await startBooking(openPhone, await signUp(server), salon);
  await radio(page, "10:00").click();

  await salon.owner.patch(`/services/${salon.service.id}`, { active: false });
  await tap(page, "Confirm booking");

  await expect(text(page, "no longer offered")).toBeVisible();
  await expect(button(page, "Call +34 910 00 00 00")).toBeVisible();
});
