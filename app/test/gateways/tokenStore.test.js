import * as SecureStore from "expo-secure-store";

import { tokenStore } from "../../src/gateways/tokenStore";

jest.mock("expo-secure-store", () => {
  const keychain = new Map();
  return {
    AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY: "after first unlock, on this device",
    getItemAsync: jest.fn(async (key) => keychain.get(key) ?? null),
    setItemAsync: jest.fn(async (key, value) => keychain.set(key, value)),
    deleteItemAsync: async (key) => keychain.delete(key),
  };
});

test("keeps a token until it is cleared", async () => {
  await tokenStore.write("token");
  expect(await tokenStore.read()).toBe("token");
  await tokenStore.clear();
  expect(await tokenStore.read()).toBeNull();
});

test("the token stays readable while the phone is locked, and stays on this phone", async () => {
  await tokenStore.write("token");
  expect(SecureStore.setItemAsync).toHaveBeenCalledWith(expect.any(String), "token", {
    keychainAccessible: "after first unlock, on this device",
  });
});

test("a token that can't be decrypted reads as signed out", async () => {
  SecureStore.getItemAsync.mockRejectedValueOnce(new Error("Could not decrypt"));
  expect(await tokenStore.read()).toBeNull();
});

test("a failed write is passed on", async () => {
  SecureStore.setItemAsync.mockRejectedValueOnce(new Error("No keystore"));
  await expect(tokenStore.write("token")).rejects.toThrow("No keystore");
});
