import { keysOfPhone } from "@citrine/dev/app/phoneKeys.js";
import { expect } from "@playwright/test";

const STORAGE_KEYS = keysOfPhone();

/** Returns the stand-in notifier's `{scheduled, displayed, badgeCount, wasPrompted}`. */
export const readNotifier = (page) =>
  page.evaluate((key) => JSON.parse(localStorage.getItem(key)) ?? {}, STORAGE_KEYS.notifier);

/** A polling `expect` on one field of the stand-in notifier. */
export const expectNotifier = (page, field) => expect.poll(async () => (await readNotifier(page))[field]);

export const getBanner = (page) => page.locator("#notification-banner");

/** Applies `changes` to the handset, as the system settings would, and returns the app to the foreground. */
export const changeSystemSettings = (page, changes) =>
  page.evaluate(
    ([key, values]) => {
      localStorage.setItem(key, JSON.stringify({ ...JSON.parse(localStorage.getItem(key)), ...values }));
      document.dispatchEvent(new Event("visibilitychange"));
    },
    [STORAGE_KEYS.handset, changes],
  );

/** Restarts the app with its WebSocket refused. Returns a function that allows it and waits until it is ready. */
export const restartWithoutSocket = async (page) => {
  let resolveReady;
  await page.routeWebSocket(/\/ws$/, (clientSocket) => {
    if (!resolveReady) return clientSocket.close();
    clientSocket.connectToServer().onMessage((message) => {
      clientSocket.send(message);
      if (JSON.parse(message).event === "ready") resolveReady();
    });
  });
  await page.reload();
  return () => new Promise((resolve) => (resolveReady = resolve));
};

/** The server replays no event, so a test that expects a pushed notice must first wait for the WebSocket. */
export const restartAndWaitForSocket = async (page) => {
  const reconnectSocket = await restartWithoutSocket(page);
  await reconnectSocket();
};
