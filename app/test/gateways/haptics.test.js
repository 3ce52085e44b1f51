import * as Haptics from "expo-haptics";

import { haptics } from "../../src/gateways/haptics";

jest.mock("expo-haptics");

const playAll = () => Promise.all([haptics.success(), haptics.warning(), haptics.tap()]);

test("each kind has its own feel", async () => {
  Haptics.notificationAsync.mockResolvedValue();
  Haptics.selectionAsync.mockResolvedValue();
  await playAll();
  expect(Haptics.notificationAsync.mock.calls).toEqual([["success"], ["warning"]]);
  expect(Haptics.selectionAsync).toHaveBeenCalledTimes(1);
});

test("a device that can't vibrate causes no error", async () => {
  Haptics.notificationAsync.mockRejectedValue(new Error("Unavailable"));
  Haptics.selectionAsync.mockRejectedValue(new Error("Unavailable"));
  await expect(playAll()).resolves.toHaveLength(3);
});
