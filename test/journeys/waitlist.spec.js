import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";

import { expectBooked, startBooking, times } from "../support/booking.js";
import { button, expect, heading, radio, tab, tap, test, text } from "../support/journey.js";

const fillTuesday = (salon) =>
  Promise.all(salon.team.map(({ id }) => salon.bookManually("09:00", { staffId: id, durationMin: 180 })));

const cancelBooking = (salon, { id }) => salon.owner.post(`/appointments/${id}/status`, { status: "cancelled" });

test("a waiting client's notice opens the picker on their services, person and day", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server, { team: ["Lucía", "Marco"] }), signUp(server)]);
  const staffIds = salon.team.map(({ id }) => id);
  for (const name of ["Beard trim", "Wash"]) {
    await salon.owner.post(`${salon.path}/services`, { name, durationMin: 15, price: "10", staffIds });
  }
  const [, marcoBooking] = await fillTuesday(salon);

  const page = await startBooking(openPhone, client, salon, { services: [/Cut/, /Beard/, /Wash/] });
  await radio(page, "Marco").click();
  await radio(page, "Tuesday 15 June, Full").click();
  await tap(page, "Join the waitlist");
  await expect(text(page, "You’re on the waitlist")).toBeVisible();
  for (let step = 0; step < 3; step += 1) await tap(page, "Back");
  await tab(page, "Notifications").click();

  await cancelBooking(salon, marcoBooking);
  await button(page.locator("#root"), /A time opened up at Estudio Alba/).click();
  await radio(page, "10:00").click();
  await tap(page, "Confirm booking");

  await expectBooked(page, "Tue 15 Jun, 10:00");
  expect((await client.get("/appointments")).items).toMatchObject([{ staffName: "Marco", price: "45.00" }]);
});

test("a waiting client's open picker shows a freed time", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  const [booking] = await fillTuesday(salon);
  await client.post(`${salon.path}/waitlist`, { serviceId: salon.service.id, date: TUESDAY });
  const page = await openPhone(client);
  await tab(page, "Bookings").click();
  await tap(page, /^Tuesday 15 June/);
  await expect(text(page, "This day is fully booked")).toBeVisible();

  await cancelBooking(salon, booking);
  await expect(times(page)).toHaveCount(9);
});

test("a client withdraws an entry from Bookings", async ({ server, openPhone }) => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  await fillTuesday(salon);
  await client.post(`${salon.path}/waitlist`, { serviceId: salon.service.id, date: TUESDAY });
  const page = await openPhone(client);

  await tab(page, "Bookings").click();
  await tap(page, "Leave the waitlist at Estudio Alba for Tuesday 15 June");
  await tap(page, "Leave");

  await expect.poll(async () => (await client.get("/waitlist")).items).toEqual([]);
  await expect(heading(page, "Waitlist")).toBeHidden();
});
