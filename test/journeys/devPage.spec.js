import { loadDemoOnce } from "@citrine/dev/demo/loadDemo.js";
import { TOWNS } from "@citrine/dev/demo/towns.js";
import { exportedAppPages } from "@citrine/dev/web/exportApp.js";
import { panelPages } from "@citrine/dev/web/panelPages.js";

import { times } from "../support/booking.js";
import { button, expect, radio, tap, test } from "../support/journey.js";

// Three businesses and two days of history reach every part of the loader in a few seconds.
const [madrid] = TOWNS;
const businesses = madrid.businesses.filter(([name]) => ["Estudio Alba", "Tinta Fina", "Mirada"].includes(name));
const SMALL_DEMO = { towns: [{ ...madrid, businesses, people: madrid.people.slice(0, 12) }], historyDays: 2 };

test.use({
  serverOptions: {
    pages: [panelPages(() => "test-build"), exportedAppPages()],
    settings: { RATE_LIMIT_PER_MINUTE: "100000" },
  },
});

const countBusinesses = async (server) => (await server.db.query("SELECT FROM businesses")).rowCount;

test("the demo loads once, and a booking on the dev page's left phone appears on the right one", async ({
  server,
  openPhone,
}) => {
  await loadDemoOnce(server, SMALL_DEMO);
  await loadDemoOnce(server, SMALL_DEMO);
  expect(await countBusinesses(server)).toBe(businesses.length);

  const page = await openPhone(undefined, { viewport: { width: 1280, height: 900 } });
  await page.goto(server.url);
  const [client, owner] = ["Left phone", "Right phone"].map((title) => page.getByTitle(title).contentFrame());
  await tap(page, "Left: sign in as Elena Ruiz");
  await tap(page, "Right: sign in as Lucía");

  await tap(client, /Estudio Alba.*Hair/);
  await tap(client, /^Lavar y peinar/);
  await radio(client, /^Any professional/).click();
  await times(client).first().click();
  await expect(button(owner, /Today, Thursday 10 June/)).toBeVisible();
  await tap(client, "Confirm booking");

  await expect(button(owner, /^Elena Ruiz, Lavar y peinar/)).toBeVisible();
});
