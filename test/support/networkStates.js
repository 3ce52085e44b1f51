import { keysOfPhone } from "@citrine/dev/app/phoneKeys.js";
import { expect } from "@playwright/test";

import { text } from "./locators.js";

const SERVER_ERROR = { status: 500, json: { error: { code: "internal" } } };

/** A new context with the session of `page` but no offline cache, so that every query starts without data. */
const cloneContext = async (page) => {
  const storageState = await page.context().storageState();
  const cacheKey = keysOfPhone().stored("offlineCache");
  for (const origin of storageState.origins) {
    origin.localStorage = origin.localStorage.filter(({ name }) => name !== cacheKey);
  }
  const locale = await page.evaluate(() => navigator.language);
  return page.context().browser().newContext({ storageState, locale });
};

const openSameRoute = async (sourcePage, targetPage) => {
  const navigationState = await sourcePage.evaluate(() => window.navigationRef.getRootState());
  await targetPage.goto(new URL("/app", sourcePage.url()).href);
  await targetPage.waitForFunction(() => window.navigationRef.isReady());
  await targetPage.evaluate((state) => window.navigationRef.resetRoot(state), navigationState);
};

/** Leaves the API requests of `page` pending. Resolves to the function that fails them, and later ones, with a 500. */
const suspendApi = async (page) => {
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await page.route("**", (route) =>
    route.request().resourceType() === "xhr" ? failure.then(() => route.fulfill(SERVER_ERROR)) : route.fallback(),
  );
  return failRequests;
};

/**
 * Opens the current route of `page` on a second phone and calls `visit(clonedPage, state)` with the states "loading",
 * "error" and "offline". `page` is not affected.
 */
export const visitNetworkStates = async (page, t, visit) => {
  const context = await cloneContext(page);
  const clonedPage = await context.newPage();

  const failRequests = await suspendApi(clonedPage);
  await openSameRoute(page, clonedPage);
  await visit(clonedPage, "loading");

  failRequests();
  await visit(clonedPage, "error");
  await expect.soft(text(clonedPage, t("common.crashedHint"))).toHaveCount(0);

  await clonedPage.unrouteAll({ behavior: "wait" });
  await openSameRoute(page, clonedPage);
  await clonedPage.waitForLoadState("networkidle");
  await expect(clonedPage.getByRole("progressbar", { name: t("common.loading") })).toHaveCount(0);
  const healthCheck = clonedPage.waitForEvent("requestfailed", (request) => request.url().endsWith("/health"));
  await context.setOffline(true);
  await healthCheck;
  await visit(clonedPage, "offline");

  await context.close();
};
