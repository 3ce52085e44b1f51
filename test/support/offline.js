import { keysOfPhone } from "@citrine/dev/app/phoneKeys.js";
import { expect } from "@playwright/test";

const API_RESOURCE_TYPES = ["xhr", "fetch"];

/** The stored offline cache as JSON text, or "" when there is none. */
export const readOfflineCache = (page) =>
  page.evaluate((key) => globalThis.localStorage.getItem(key) ?? "", keysOfPhone().stored("offlineCache"));

/**
 * Fails the API requests and WebSockets of `page` from its next load on, while the app's own files still load, as they
 * do on a phone. Resolves to the function that unblocks them.
 */
export const blockApi = async (page, { socketOnly = false } = {}) => {
  let isBlocked = true;
  await page.routeWebSocket(/\/ws$/, (socket) => (isBlocked ? socket.close() : socket.connectToServer()));
  if (!socketOnly) {
    await page.route("**", (route) =>
      isBlocked && API_RESOURCE_TYPES.includes(route.request().resourceType()) ? route.abort() : route.fallback(),
    );
  }
  return () => {
    isBlocked = false;
  };
};

/** Waits until the offline cache holds every one of `recordIds`, then restarts the app with the API blocked. */
export const restartOffline = async (page, recordIds) => {
  for (const recordId of recordIds) await expect.poll(() => readOfflineCache(page)).toContain(recordId);
  const unblockApi = await blockApi(page);
  await page.reload();
  return unblockApi;
};
