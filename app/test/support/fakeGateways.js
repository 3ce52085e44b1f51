import { View } from "react-native";

import { createFakeNotifier } from "./fakeNotifier";
import { createLocalPush } from "./localPush";

const fakeStorage = (saved) => {
  const values = new Map(Object.entries(saved));
  return {
    read: async (key) => values.get(key) ?? null,
    write: async (key, value) => void values.set(key, JSON.parse(JSON.stringify(value))),
    remove: async (key) => void values.delete(key),
    keys: async () => [...values.keys()],
  };
};

const fakeTokenStore = (token) => {
  const { read, write, remove } = fakeStorage({ token });
  return { read: () => read("token"), write: (value) => write("token", value), clear: () => remove("token") };
};

const createFakeDraftPhotos = () => {
  const { write, keys, remove } = fakeStorage({});
  return { save: write, getUri: async (fileName) => `file:///drafts/${fileName}`, listFileNames: keys, remove };
};

/** An English-language phone in Madrid, on which `user`, if given, has signed in. */
export const fakeGateways = (user) => ({
  backgroundTask: { register: jest.fn(async () => {}), unregister: jest.fn(async () => {}) },
  config: { apiUrl: "https://api.citrine.test", version: "1.0.0" },
  crashReports: { record: jest.fn() },
  createPush: createLocalPush,
  device: { languages: () => ["en"], country: () => "ES", timezone: () => "Europe/Madrid" },
  draftPhotos: createFakeDraftPhotos(),
  files: { pick: jest.fn(async () => null), formPart: ({ uri }) => uri },
  haptics: { success: jest.fn(), warning: jest.fn(), tap: jest.fn() },
  images: { pick: jest.fn(async () => []), formPart: ({ uri }) => uri, clearCache: jest.fn() },
  links: {
    initialUrl: async () => null,
    onUrl: jest.fn(() => () => {}),
    open: jest.fn(async () => true),
    openSettings: jest.fn(),
  },
  location: { locate: jest.fn(async () => ({ point: { lat: 40.4168, lng: -3.7038 } })) },
  map: { isAvailable: true, View },
  network: { onChange: jest.fn(() => () => {}) },
  notifier: createFakeNotifier(),
  scanner: { askForCamera: jest.fn(async () => true), View },
  screenReader: { isEnabled: jest.fn(async () => false), onChange: jest.fn(() => () => {}) },
  sharing: {
    shareFile: jest.fn(async () => {}),
    shareRemoteFile: jest.fn(async () => {}),
    shareLink: jest.fn(async () => {}),
  },
  splash: { hide: jest.fn() },
  storage: fakeStorage(user ? { session: { user } } : {}),
  temporaryFiles: { clear: jest.fn() },
  tokenStore: fakeTokenStore(user && "token"),
  WebSocket,
});
