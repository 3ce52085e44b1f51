import { keysOfPhone } from "@citrine/dev/app/phoneKeys.js";
import { expect } from "@playwright/test";

import { text } from "./locators.js";
import { waitForImages, waitForResponses } from "./requests.js";

const SERVER_ERROR = { status: 500, json: { error: { code: "internal" } } };

const isApiRequest = (request) => request.resourceType() === "xhr";

/** A blank page in a new context, with the session and clock of `page` but no cached responses. */
const createClonedPage = async (page) => {
  const storageState = await page.context().storageState();
  const cache = storageState.origins[0].localStorage.find(({ name }) => name === keysOfPhone().stored("offlineCache"));
  if (cache) cache.value = JSON.stringify({ ...JSON.parse(cache.value), entries: [] });
  const locale = await page.evaluate(() => navigator.language);
  return page.context().browser().newPage({ storageState, locale });
};

const openSameRoute = async (sourcePage, targetPage) => {
  const navigationState = await sourcePage.evaluate(() => window.navigationRef.getRootState());
  await targetPage.goto(new URL("/app", sourcePage.url()).href);
  await targetPage.waitForFunction(() => window.navigationRef.isReady());
  await targetPage.evaluate((state) => window.navigationRef.resetRoot(state), navigationState);
};

const visitLoadingAndError = async (page, t, visit) => {
  const clonedPage = await createClonedPage(page);
  let failRequests;
  const failure = new Promise((resolve) => (failRequests = resolve));
  await clonedPage.route("**", (route) =>
    isApiRequest(route.request()) ? failure.then(() => route.fulfill(SERVER_ERROR)) : route.fallback(),
  );
  await openSameRoute(page, clonedPage);
  await visit(clonedPage, "loading");

  failRequests();
  await waitForResponses(clonedPage, isApiRequest);
  await visit(clonedPage, "error");
  await expect.soft(text(clonedPage, t("common.crashedHint"))).toHaveCount(0);
  await clonedPage.close();
};

const visitOffline = async (page, t, visit) => {
  const clonedPage = await createClonedPage(page);
  await openSameRoute(page, clonedPage);
  await clonedPage.waitForLoadState("networkidle");
  await expect(clonedPage.getByRole("progressbar", { name: t("common.loading"), exact: true })).toHaveCount(0);
  // A late response would put the app back online.
  await waitForResponses(clonedPage, isApiRequest);
  await waitForImages(clonedPage);

  // A resize remounts images. A phone then reads them from expo-image's disk cache, which the browser lacks.
  await clonedPage.route("**/media/*", async (route) => route.fulfill({ response: await route.fetch() }));
  const healthCheck = clonedPage.waitForEvent("requestfailed", (request) => request.url().endsWith("/health"));
  await clonedPage.context().setOffline(true);
  await healthCheck;
  await visit(clonedPage, "offline");
  await clonedPage.unrouteAll({ behavior: "ignoreErrors" });
  await clonedPage.close();
};

/**
 * Opens the current route of `page` on other phones and calls `visit(clonedPage, state)` with the states "loading",
 * "error" and "offline". `page` is not affected.
 */
export const visitNetworkStates = async (page, t, visit) => {
  await visitLoadingAndError(page, t, visit);
  await visitOffline(page, t, visit);
};
