import * as SecureStore from "expo-secure-store";

const KEY = "session";

// A background task can read it while the phone is locked, and no backup carries it to another phone.
const OPTIONS = { keychainAccessible: SecureStore.AFTER_FIRST_UNLOCK_THIS_DEVICE_ONLY };

/** The session token. All async: read() → token | null, write(token), clear(). */
export const tokenStore = {
  // An unreadable keystore leads to sign-in, which writes a new token.
  read: () => SecureStore.getItemAsync(KEY, OPTIONS).catch(() => null),
  write: (token) => SecureStore.setItemAsync(KEY, token, OPTIONS),
  clear: () => SecureStore.deleteItemAsync(KEY, OPTIONS),
};
