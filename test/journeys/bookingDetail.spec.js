import { readFile } from "node:fs/promises";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expectBooked, linkToBooking, TUESDAYS_ONLY } from "../support/booking.js";
import { button, expect, radio, tab, tap, test, text } from "../support/journey.js";
import { startTapCounter } from "../support/taps.js";

const openedLinks = (page) => page.evaluate(() => window.openedLinks);

test("acceptance 5: 90 minutes before the start, Cancel is disabled and the phone number shows", async ({
  server,
  openPhone,
}) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  await salon.book(client, "10:00");
  await server.setClock(salon.at("08:30"));
  const page = await openPhone(client);
  await tab(page, "Bookings").click();
  await tap(page, /Tue 15 Jun, 10:00/);

  await expect(button(page, "Cancel")).toBeDisabled();
  await expect(button(page, "Reschedule")).toBeDisabled();
  await tap(page, /Call \+34 910 00 00 00.*by phone/);
  expect(await openedLinks(page)).toEqual(["tel:+34910000000"]);
});

test("a client moves a booking to someone else, adds it to their calendar and cancels it", async ({
  server,
  openPhone,
}) => {
  const [salon, client] = await Promise.all([openSalon(server, { team: ["Lucía", "Marco"] }), signUp(server)]);
  const booking = await salon.book(client, "10:00");
  const page = await openPhone(client, { link: linkToBooking(booking) });

  await tap(page, "Reschedule");
  await tap(page, /Lucía/);
  await radio(page, "Marco").click();
  await radio(page, "10:15").click();
  await tap(page, "Yes, move");
  await expectBooked(page, "Tue 15 Jun, 10:15");
  await expect(text(page, "With Marco")).toBeVisible();

  const [file] = await Promise.all([page.waitForEvent("download"), tap(page, "Add to calendar")]);
  expect(file.suggestedFilename()).toBe("citrine-2027-06-15.ics");
  expect(await readFile(await file.path())).toEqual(await client.get(`/appointments/${booking.id}/calendar.ics`));

  await tap(page, "Cancel");
  await tap(page, "Yes, cancel");
  await expect(text(page, "You cancelled this booking.")).toBeVisible();
  await expect(button(page, "Book again")).toBeVisible();
});

test("a request to a home shows the street and directions once it is approved", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server, { business: { hideAddress: true } }), signUp(server)]);
  const request = await salon.book(client, "10:00");
  const page = await openPhone(client, { link: linkToBooking(request) });
  await expect(text(page, "Address shown after confirmation")).toBeVisible();
  await expect(text(page, "Calle del Pez")).toHaveCount(0);

  await salon.owner.post(`/appointments/${request.id}/status`, { status: "confirmed" });
  await tap(page, /Directions.*Calle del Pez 12/);
  expect(await openedLinks(page)).toEqual(["geo:40.4168,-3.7038?q=40.4168,-3.7038"]);
});

test("a past visit is rated, then booked again in three taps", async ({ server, openPhone }) => {
  const salon = await openSalon(server, { ...TUESDAYS_ONLY, team: ["Lucía", "Marco"] });
  const client = await signUp(server);
  const visit = await salon.book(client, "10:00", { staffId: salon.team[1].id });
  await server.setClock(salon.at("13:00"));
  await salon.owner.post(`/appointments/${visit.id}/status`, { status: "completed" });
  const page = await openPhone(client);
  await tab(page, "Bookings").click();
  await tab(page, "Past").click();

  await tap(page, "Rate");
  await radio(page, "4 stars").click();
  await expect(text(page, "Thanks for your rating")).toBeVisible();
  await tap(page, "Back");
  await expect(button(page, "Rate")).toHaveCount(0);
  await expect.poll(() => client.get(salon.path)).toMatchObject({ ratingCount: 1, ratingAverage: 4 });

  const getTapCount = await startTapCounter(page);
  await tap(page, "Book again");
  await radio(page, "09:30").click();
  await tap(page, "Confirm booking");

  await expectBooked(page, "Tue 22 Jun, 09:30");
  await expect(text(page, "With Marco")).toBeVisible();
  expect(await getTapCount()).toBe(3);
});
