import { api, TAGS } from "../api/api";
import { connectionDoubted, selectIsOnline, serverAnswered, wentOffline } from "./connection";

const PROBE_TIMEOUT_MS = 5000;
const PROBE_EVERY_MS = 3000;

/** The app is offline when the server cannot be reached, whatever the phone says of its network. */
export const watchConnection = ({ store, listen, gateways, http }) => {
  const serverIsUp = () =>
    http.get("/health", { timeout: PROBE_TIMEOUT_MS }).then(
      () => true,
      () => false,
    );

  listen({
    actionCreator: connectionDoubted,
    effect: async (_action, { delay, dispatch, subscribe, unsubscribe }) => {
      unsubscribe();
      while (!(await serverIsUp())) {
        dispatch(wentOffline());
        await delay(PROBE_EVERY_MS);
      }
      subscribe();
      dispatch(serverAnswered({}));
    },
  });

  listen({
    predicate: (_action, state, before) => selectIsOnline(state) && !selectIsOnline(before),
    effect: (_action, { dispatch }) => dispatch(api.util.invalidateTags(TAGS)),
  });

  return gateways.network.onChange((isConnected) => isConnected || store.dispatch(connectionDoubted()));
};
