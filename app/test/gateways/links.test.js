import * as Linking from "expo-linking";

import { links } from "../../src/gateways/links";

jest.mock("expo-linking");

test("gives the link that opened the app", async () => {
  Linking.getInitialURL.mockResolvedValue("citrine://b/1");
  expect(await links.initialUrl()).toBe("citrine://b/1");
});

test("passes on later links until unsubscribed", () => {
  const [handler, remove] = [jest.fn(), jest.fn()];
  Linking.addEventListener.mockReturnValue({ remove });
  const unsubscribe = links.onUrl(handler);

  const [, listener] = Linking.addEventListener.mock.lastCall;
  listener({ url: "citrine://bookings/2" });
  expect(handler).toHaveBeenCalledWith("citrine://bookings/2");

  unsubscribe();
  expect(remove).toHaveBeenCalled();
});

test("says whether a link opened", async () => {
  Linking.openURL.mockResolvedValueOnce(true).mockRejectedValueOnce(new Error("No app handles it"));
  expect(await links.open("tel:+34612345678")).toBe(true);
  expect(await links.open("tel:+34612345678")).toBe(false);
});

test("opens the app's system settings", async () => {
  await links.openSettings();
  expect(Linking.openSettings).toHaveBeenCalled();
});
