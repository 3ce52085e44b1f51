import { nanoid } from "@reduxjs/toolkit";

import { showNotice } from "../notifications/showNotice";

const TOKEN_STORAGE_KEY = "pushToken";

/**
 * The PushGateway interface:
 *
 * async register() → this installation's push token
 * onReceive(handler(notice)) → unsubscribe
 * onOpen(handler(notice)) → unsubscribe; called when the user taps a notice, also the one that launched the app
 *
 * A notice has at least `type` and `targetPath`. This implementation receives notices from `socket` and displays them
 * through `gateways.notifier`.
 */
export const createSocketPush = (socket, gateways) => {
  const { crashReports, notifier, storage } = gateways;
  socket.on("notification", (notice) => showNotice(gateways, notice).catch(crashReports.record));

  return {
    async register() {
      const token = (await storage.read(TOKEN_STORAGE_KEY)) ?? nanoid();
      await storage.write(TOKEN_STORAGE_KEY, token);
      return token;
    },
    onReceive: (handler) => socket.on("notification", handler),
    onOpen: (handler) => notifier.onOpen(handler),
  };
};
