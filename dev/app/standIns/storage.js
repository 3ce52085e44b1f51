import { keys } from "./handset.js";

const PREFIX = keys.stored("");

export const storage = {
  read: async (key) => JSON.parse(localStorage.getItem(keys.stored(key))),
  write: async (key, value) => localStorage.setItem(keys.stored(key), JSON.stringify(value)),
  remove: async (key) => localStorage.removeItem(keys.stored(key)),
  keys: async () =>
    Object.keys(localStorage).flatMap((key) => (key.startsWith(PREFIX) ? key.slice(PREFIX.length) : [])),
};

export const tokenStore = {
  read: async () => localStorage.getItem(keys.token),
  write: async (token) => localStorage.setItem(keys.token, token),
  clear: async () => localStorage.removeItem(keys.token),
};
