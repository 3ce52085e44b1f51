import { isAnyOf } from "@reduxjs/toolkit";

import { api } from "../api/api";
import { restoreOfflineCache } from "./offlineCache";
import { guestLocaleChosen, sessionRestored, sideChosen, signedIn, signedOut, userLoaded } from "./session";

const STORAGE_KEY = "session";

/** Keeps the session on the device across restarts, and wipes the device when it ends. */
export const keepSession = ({ store, listen, gateways: { tokenStore, storage, crashReports } }) => {
  const save = () => {
    const { user, side, guestLocale } = store.getState().session;
    return storage.write(STORAGE_KEY, { user, side, guestLocale });
  };

  listen({ matcher: isAnyOf(signedIn, userLoaded, sideChosen, guestLocaleChosen), effect: save });
  listen({ actionCreator: signedIn, effect: ({ payload }) => tokenStore.write(payload.token) });
  listen({
    actionCreator: signedOut,
    effect: async (_action, { dispatch }) => {
      dispatch(api.util.resetApiState());
      const keys = await storage.keys();
      await Promise.all([tokenStore.clear(), ...keys.map((key) => storage.remove(key))]);
      await save();
    },
  });

  const readStoredSession = async () => {
    const [token, saved] = await Promise.all([tokenStore.read(), storage.read(STORAGE_KEY)]);
    // iOS keeps the keychain when an app is removed, so a token alone is left over from an earlier install.
    if (!token || !saved?.user) return { ...saved, user: null, side: null };
    await restoreOfflineCache(store, storage, saved.user.id).catch((error) => crashReports.record(error));
    return { ...saved, token };
  };
  readStoredSession()
    .catch((error) => void crashReports.record(error))
    .then((restored) => store.dispatch(sessionRestored(restored)));
};
