import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expectBooked, startBooking, TUESDAYS_ONLY } from "../support/booking.js";
import { button, expect, radio, tab, tap, test, text } from "../support/journey.js";

test("clean-up time runs past closing and shows in the agenda, but not to the client", async ({
  server,
  openPhone,
}) => {
  const salon = await openSalon(server, TUESDAYS_ONLY);
  await server.setClock(salon.at("08:00"));
  const ownerPage = await openPhone(salon.owner);
  await tab(ownerPage, "Manage").click();
  await tap(ownerPage, /^Services/);
  await tap(ownerPage, /^Cut and finish/);
  await radio(ownerPage, "10 min").click();
  await tap(ownerPage, "Save");
  await expect(button(ownerPage, /10 min clean-up/)).toBeVisible();

  const clientPage = await startBooking(openPhone, await signUp(server), salon);
  await radio(clientPage, "11:00").click();
  await tap(clientPage, "Confirm booking");
  await expectBooked(clientPage, "11:00 to 12:00");
  await expect(text(clientPage, /clean-up|12:10/i)).toHaveCount(0);

  await tap(ownerPage, "Back");
  await tab(ownerPage, "Agenda").click();
  await button(ownerPage.locator("#root"), /Elena Ruiz/).click();
  await expect(text(ownerPage, "10 min of clean-up")).toBeVisible();
});
