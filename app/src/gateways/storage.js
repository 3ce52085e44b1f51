import AsyncStorage from "@react-native-async-storage/async-storage";

/**
 * JSON values kept on the phone. All async: read(key) → value | null, write(key, value), remove(key), keys().
 * A value that can't be read counts as missing. A write that fails rejects.
 */
export const storage = {
  read: (key) =>
    AsyncStorage.getItem(key)
      .then(JSON.parse)
      .catch(() => null),
  write: (key, value) => AsyncStorage.setItem(key, JSON.stringify(value)),
  remove: (key) => AsyncStorage.removeItem(key),
  keys: () => AsyncStorage.getAllKeys(),
};
