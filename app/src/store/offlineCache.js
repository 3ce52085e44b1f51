import { api } from "../api/api";
import { connectionRestored } from "./connection";
import { pickOfflineEntries } from "./offlineEntries";
import { selectUser, signedOut } from "./session";

const STORAGE_KEY = "offlineCache";
const WRITE_DEBOUNCE_MS = 200;

const selectQueries = (state) => state[api.reducerPath].queries;

/** Mirrors the Feed, Bookings and Agenda responses to storage. `keepSession` clears storage on sign-out. */
export const persistOfflineCache = ({ listen, gateways: { images, storage, temporaryFiles } }) => {
  listen({ actionCreator: signedOut, effect: () => images.clearCache() });
  listen({ actionCreator: signedOut, effect: () => temporaryFiles.clear() });

  listen({
    predicate: (_action, state, previousState) => selectQueries(state) !== selectQueries(previousState),
    effect: async (_action, { cancelActiveListeners, delay, getState }) => {
      cancelActiveListeners();
      await delay(WRITE_DEBOUNCE_MS);

      const state = getState();
      const user = selectUser(state);
      if (!user) return;
      const { clock, lastResponseAt } = state.connection;
      const entries = pickOfflineEntries(selectQueries(state), Date.now() + clock.offset);
      await storage.write(STORAGE_KEY, { userId: user.id, clock, lastResponseAt, entries });
    },
  });
};

/** Loads the entries stored for `userId`. It must run before any query starts, or it would overwrite newer data. */
export const restoreOfflineCache = async (store, storage, userId) => {
  const cache = await storage.read(STORAGE_KEY);
  if (cache?.userId !== userId) return;
  store.dispatch(connectionRestored({ clock: cache.clock, lastResponseAt: cache.lastResponseAt }));
  store.dispatch(api.util.upsertQueryEntries(cache.entries));
};

export const removeOfflineCache = (storage) => storage.remove(STORAGE_KEY);
