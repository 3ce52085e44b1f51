import { AppState } from "react-native";

import { appResumed } from "./connection";
import { selectToken } from "./session";

/**
 * In the background the system stops timers and can drop the socket without a close event. On return this advances
 * the clock and reconnects at once; the socket's "ready" event then refetches every active query.
 */
export const refreshOnForeground = ({ store, socket }) => {
  // iOS also reports "inactive", for a system prompt or the app switcher, during which the app keeps running.
  let wasInBackground = AppState.currentState === "background";

  const subscription = AppState.addEventListener("change", (appState) => {
    if (appState === "background") wasInBackground = true;
    if (appState !== "active" || !wasInBackground) return;
    wasInBackground = false;
    store.dispatch(appResumed({ deviceTime: Date.now() }));
    socket.signInAs(selectToken(store.getState()));
  });
  return () => subscription.remove();
};
