import { createStorageState } from "@citrine/dev/kit/storageState.js";
import { startThrowawayServer } from "@citrine/dev/kit/throwawayServer.js";
import { exportedAppPages } from "@citrine/dev/web/exportApp.js";
import { expect, test as base } from "@playwright/test";

// The browser logs every refused request, and react-native-modal listens for Android's back button.
const EXPECTED_IN_CONSOLE = /^Failed to load resource|^WebSocket connection to|^BackHandler is not supported/;

// Runs in the page. Playwright's `storageState` option would open an extra page in each context to do the same.
const seedLocalStorage = ({ origin, localStorage: items }) => {
  if (location.origin !== origin || localStorage.length > 0) return;
  for (const { name, value } of items) localStorage.setItem(name, value);
};

export const test = base.extend({
  /** Options for `startThrowawayServer`. */
  serverOptions: [{}, { option: true }],

  server: async ({ serverOptions }, provide) => {
    const server = await startThrowawayServer({ pages: exportedAppPages(), ...serverOptions });
    await provide(server);
    await server.stop();
  },

  /** What the pages threw or logged as an error. A journey fails unless this ends empty. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  pageErrors: async ({}, provide) => {
    const errors = [];
    await provide(errors);
    expect(errors).toEqual([]);
  },

  /**
   * `openPhone(person?, {handset?, link?, ...contextOptions})` starts the app on a phone of its own, signed in as one
   * of the dev kit's people, or else as a guest.
   */
  openPhone: async ({ browser, server, pageErrors }, provide) => {
    const contexts = [];
    await provide(async (person, { handset = {}, link, ...options } = {}) => {
      const storageState = await createStorageState(server, person, handset);
      const context = await browser.newContext(options);
      contexts.push(context);
      await context.addInitScript(seedLocalStorage, storageState.origins[0]);
      context.on("weberror", (thrown) => pageErrors.push(thrown.error().stack));
      context.on("console", (entry) => {
        if (entry.type() === "error" && !EXPECTED_IN_CONSOLE.test(entry.text())) pageErrors.push(entry.text());
      });
      const page = await context.newPage();
      await page.goto(`${server.url}/app?${new URLSearchParams(link && { link })}`);
      return page;
    });
    await Promise.all(contexts.map((context) => context.close()));
  },
});

export { expect };
export * from "./locators.js";
