import { signUp } from "@citrine/dev/kit/people.js";

import { expectBooked, startBooking } from "../support/booking.js";
import { button, expect, field, heading, radio, tab, tap, test, text } from "../support/journey.js";

const AT_THE_DOOR = { lat: 40.4235, lng: -3.7052 };

const fillDetails = async (page) => {
  await field(page, "Business name").fill("Barbería Norte");
  await tap(page, /^Category/);
  await radio(page, "Barber").click();
  await tap(page, /^City or postcode/);
  await page.getByRole("searchbox").fill("28004");
  await tap(page, /^28004 Madrid/);
  await field(page, "Street and number").fill("Calle del Pez 12");
  await field(page, "Business phone").fill("612 34 56 78");
  await tap(page, "Continue");
};

const businessOf = async (owner) => owner.get(`/businesses/${(await owner.get("/me")).workplaces[0].businessId}`);

test("a new owner is led from the details to a service and hours, and a client books them", async ({
  server,
  openPhone,
}) => {
  const owner = await signUp(server, { role: "business", displayName: "Marco" });
  const page = await openPhone(owner, { locale: "en-ES" });
  await fillDetails(page);
  await expect(button(page, "Time zone: Madrid (UTC+02:00)")).toBeVisible();
  await expect(button(page, "Currency: EUR")).toBeVisible();
  const pin = await button(page, "Your pin on the map").boundingBox();
  await page.mouse.click(pin.x + 100, pin.y);
  await tap(page, "Create my business");

  await radio(page, "Haircut").click();
  await field(page, "Price (EUR)").fill("18,50");
  await tap(page, "Continue");
  await tap(page, "Open for bookings");
  await tap(page, "Go to my agenda");

  const client = await signUp(server);
  const [postcode] = (await client.get("/places?q=28004&country=ES")).items;
  const [found] = (await client.get(`/businesses?${new URLSearchParams(postcode.point)}`)).items;
  const clientPage = await startBooking(openPhone, client, { business: found }, { services: ["Haircut"] });
  await radio(clientPage, "11:00").click();
  await tap(clientPage, "Confirm booking");
  await expectBooked(clientPage, "Thu 10 Jun, 11:00");
  const [booking] = (await client.get("/appointments")).items;

  expect(found.point.lng).toBeGreaterThan(postcode.point.lng);
  expect(booking).toMatchObject({ price: "18.50", status: "confirmed", business: { phone: "+34612345678" } });
  await expect(button(page, /Elena Ruiz/)).toBeVisible();
});

test("a client opens a business at home without a map, leaves half way and switches sides", async ({
  server,
  openPhone,
}) => {
  const person = await signUp(server);
  const page = await openPhone(person, { locale: "en-ES", handset: { mapFails: true, position: AT_THE_DOOR } });
  await tab(page, "Profile").click();
  await tap(page, /^Open a business/);
  await fillDetails(page);
  await tap(page, "Back");
  await expect(field(page, "Business name")).toHaveValue("Barbería Norte");
  await tap(page, "Continue");

  await expect(text(page, "The map isn’t available. If you’re at the business")).toBeVisible();
  await tap(page, "Use my location");
  await page.getByRole("switch", { name: /^This address is a home/ }).click();
  await tap(page, "Create my business");
  await expect(heading(page, "Your first service")).toBeVisible();
  expect(await businessOf(person)).toMatchObject({ point: AT_THE_DOOR, hideAddress: true, approveBookings: true });

  await tap(page, "Back");
  await tab(page, "Manage").click();
  await expect(page.getByRole("switch", { name: /^Approve bookings/ })).toBeDisabled();
  await tap(page, /^My client profile/);
  await tab(page, "Profile").click();
  await tap(page, /^Barbería Norte/);
  await tap(page, "Finish setting up");
  await expect(heading(page, "Your first service")).toBeVisible();
});

test("someone who chose “business” by mistake stops being asked to open one", async ({ server, openPhone }) => {
  const person = await signUp(server, { role: "business" });
  const page = await openPhone(person);
  await tap(page, "I only want to book appointments");

  await expect(tab(page, "Bookings")).toBeVisible();
  expect(await person.get("/me")).toMatchObject({ role: "client" });
});
