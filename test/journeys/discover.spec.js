import { MADRID, signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { expectBooked, TUESDAYS_ONLY } from "../support/booking.js";
import { button, expect, radio, tap, test, text } from "../support/journey.js";

const KM_PER_DEGREE = 111.2;
const TOMORROW = "2027-06-11";

const salonAt = (server, km, business, options) =>
  openSalon(server, {
    ...options,
    business: { point: { ...MADRID, lat: MADRID.lat + km / KM_PER_DEGREE }, ...business },
  });

const cards = (page) => button(page, /km New/);
const pin = button;

test("acceptance 1: at the usual radius, the business 3 km away is listed and the one 30 km away is not", async ({
  server,
  openPhone,
}) => {
  await Promise.all([salonAt(server, 3, { name: "Estudio Alba" }), salonAt(server, 30, { name: "Rizo y Luz" })]);
  const page = await openPhone(await signUp(server, { homePoint: null, homeLabel: null }));

  await expect(cards(page)).toHaveText([/Estudio Alba.*Hair · 3 km.*New/]);
  await expect(button(page, "Madrid · 10 km")).toBeVisible();
  await expect(pin(page, "Estudio Alba")).toBeVisible();

  await cards(page).click();
  await expect(text(page, "Open until 12:00")).toBeVisible();
  await tap(page, "Call");
  await tap(page, /^Calle del Pez 12/);
  expect(await page.evaluate(() => window.openedLinks)).toEqual([
    "tel:+34910000000",
    expect.stringMatching(/^geo:40.44/),
  ]);
});

test("a client narrows the search, widens it when nothing is left, and looks in another city", async ({
  server,
  openPhone,
}) => {
  await Promise.all([
    salonAt(server, 1, { name: "Estudio Alba" }),
    salonAt(server, 4, { name: "Barbería Norte", category: "barber" }, { service: { name: "Afeitado clásico" } }),
    salonAt(server, 20, { name: "Uñas de Luna", category: "nails" }),
    openSalon(server, { business: { name: "Atelier Marais", point: { lat: 48.858, lng: 2.358 } } }),
  ]);
  const page = await openPhone(await signUp(server));

  await pin(page, "Barbería Norte").click();
  await expect(cards(page)).toHaveText([/Barbería Norte/, /Estudio Alba/]);

  await page.getByRole("searchbox").fill("CLASICO");
  await expect(cards(page)).toHaveText([/Barbería Norte.*Afeitado clásico · €25.00/]);
  await radio(page, "Nails").click();
  await tap(page, "Clear filters");
  await expect(cards(page)).toHaveCount(2);

  await radio(page, "Nails").click();
  await tap(page, "Widen to 25 km");
  await expect(cards(page)).toHaveText([/Uñas de Luna/]);

  await radio(page, "All").click();
  await tap(page, "Madrid · 25 km");
  await page.getByRole("searchbox", { name: "City or postcode" }).fill("paris");
  await tap(page, "Paris, France");
  await expect(cards(page)).toHaveText([/Atelier Marais/]);
});

test("a client filters by tomorrow and books the free time that a card offers", async ({ server, openPhone }) => {
  const [salon] = await Promise.all([
    salonAt(server, 1, { name: "Estudio Alba" }),
    salonAt(server, 2, { name: "Rizo y Luz" }, TUESDAYS_ONLY),
  ]);
  await salon.bookManually("09:00", { date: TOMORROW });
  const page = await openPhone(await signUp(server));

  await page.getByRole("searchbox").fill("cut");
  await expect(cards(page)).toHaveText([/Estudio Alba.*Cut and finish/, /Rizo y Luz/]);
  await page.getByRole("checkbox", { name: "Tomorrow" }).click();
  await expect(cards(page)).toHaveText([/Estudio Alba/]);

  await tap(page, "Free tomorrow 10:00");
  await radio(page, "10:00").click();
  await tap(page, "Confirm booking");
  await expectBooked(page, "10:00 to 11:00");
  expect((await salon.owner.get(`${salon.path}/agenda?date=${TOMORROW}`)).items).toHaveLength(2);
});

test("a failed search shows its retry button without scrolling on a small phone", async ({ server, openPhone }) => {
  await salonAt(server, 3);
  const page = await openPhone(await signUp(server));
  await page.setViewportSize({ width: 320, height: 640 });
  await expect(cards(page)).toHaveCount(1);
  await page.route("**/businesses?*", (route) => route.fulfill({ status: 500, json: { error: { code: "internal" } } }));

  await page.getByRole("searchbox").fill("cut");

  await expect(button(page, "Try again")).toBeInViewport({ ratio: 1 });
});

test("without a map or a position, the list around the client's home still scrolls to its end", async ({
  server,
  openPhone,
}) => {
  await Promise.all(
    Array.from({ length: 21 }, (_none, index) => salonAt(server, index / 4, { name: `Salón ${index + 1}` })),
  );
  const page = await openPhone(await signUp(server), { handset: { mapFails: true, position: "denied" } });

  await expect(cards(page).first()).toContainText("Salón 1");
  await expect(page.locator(".leaflet-container")).toHaveCount(0);

  await expect(async () => {
    await cards(page).last().scrollIntoViewIfNeeded();
    expect(await cards(page).last().textContent()).toContain("Salón 21");
  }).toPass();
});
