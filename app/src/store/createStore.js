import { DEFAULT_LOCALE, LOCALES } from "@citrine/core/locales";
import { combineSlices, configureStore, createListenerMiddleware } from "@reduxjs/toolkit";

import { api } from "../api/api";
import { createHttp } from "../api/http";
import { createSocket } from "../api/socket";
import accountDeletion from "./accountDeletion";
import connection from "./connection";
import drafts from "./drafts";
import { followEvents } from "./followEvents";
import { followLinks } from "./followLinks";
import { keepSession } from "./keepSession";
import leftTeam, { forgetLeftTeam } from "./leftTeam";
import { listenForNotifications } from "./listenForNotifications";
import notificationPermission from "./notificationPermission";
import { persistOfflineCache } from "./offlineCache";
import { persistDrafts } from "./persistDrafts";
import { refreshOnForeground } from "./refreshOnForeground";
import { resumeOpening } from "./resumeOpening";
import session from "./session";
import unsavedForms from "./unsavedForms";
import { watchConnection } from "./watchConnection";

const SLICES = [accountDeletion, api, connection, drafts, leftTeam, notificationPermission, session, unsavedForms];

// Work that runs beside the screens. Each takes `{store, listen, gateways, http, socket, push}` and may return its clean-up.
const BACKGROUND_WORK = [
  followEvents,
  followLinks,
  forgetLeftTeam,
  listenForNotifications,
  persistOfflineCache,
  persistDrafts,
  refreshOnForeground,
  resumeOpening,
  watchConnection,
  keepSession,
];

/** The store, and `start`, which begins its background work and returns the function that ends it. */
export const createStore = (gateways) => {
  const { config, crashReports, createPush, device, WebSocket } = gateways;
  const socket = createSocket(config.apiUrl, WebSocket);
  const extra = { gateways, http: createHttp(config.apiUrl), socket, push: createPush(socket, gateways) };
  const listeners = createListenerMiddleware({ onError: (error) => crashReports.record(error) });
  const guestLocale = device.languages().find((language) => LOCALES.includes(language)) ?? DEFAULT_LOCALE;

  const store = configureStore({
    reducer: combineSlices(...SLICES),
    preloadedState: { session: { ...session.getInitialState(), guestLocale } },
    middleware: (usual) =>
      usual({ thunk: { extraArgument: extra } })
        .prepend(listeners.middleware)
        .concat(api.middleware),
  });

  const start = () => {
    const cleanUps = BACKGROUND_WORK.map((begin) => begin({ ...extra, store, listen: listeners.startListening }));
    return () => {
      listeners.clearListeners();
      cleanUps.forEach((cleanUp) => cleanUp?.());
    };
  };

  return { store, start };
};
