import AsyncStorage from "@react-native-async-storage/async-storage";

import { storage } from "../../src/gateways/storage";

beforeEach(() => AsyncStorage.clear());

test("keeps, lists and removes JSON values", async () => {
  await storage.write("draft", { caption: "Été", photos: [1, 2] });
  await storage.write("seen", false);
  expect(await storage.read("draft")).toEqual({ caption: "Été", photos: [1, 2] });
  expect(await storage.read("seen")).toBe(false);

  await storage.remove("draft");
  expect(await storage.read("draft")).toBeNull();
  expect(await storage.keys()).toEqual(["seen"]);
});

test("a damaged or unreadable value counts as missing", async () => {
  await AsyncStorage.setItem("draft", '{"capt');
  expect(await storage.read("draft")).toBeNull();

  AsyncStorage.getItem.mockRejectedValueOnce(new Error("Row too big"));
  expect(await storage.read("feed")).toBeNull();
});

test("a failed write is passed on", async () => {
  AsyncStorage.setItem.mockRejectedValueOnce(new Error("Disk full"));
  await expect(storage.write("draft", {})).rejects.toThrow("Disk full");
});
