import { SOCKET_CLOSE, SOCKET_HEARTBEAT_MS } from "@citrine/core/socket";

const FIRST_RETRY_MS = 500;
const LONGEST_RETRY_MS = 30_000;

// The random share keeps every phone from coming back at once after a restart.
const backoff = (failures) => Math.min(FIRST_RETRY_MS * 2 ** failures, LONGEST_RETRY_MS) * (0.5 + Math.random() / 2);

/**
 * The connection to /ws, which reopens by itself. `on` takes the server's events, "dropped" when the connection is
 * lost, and "refused" when the session is over.
 */
export const createSocket = (apiUrl, WebSocket) => {
  const handlers = new Set();
  let token = null;
  let watched = null;
  let link = null;
  let isReady = false;
  let failures = 0;
  let timer;

  const emit = (event, data) => handlers.forEach((entry) => entry.event === event && entry.handler(data));
  const send = (message) => link.send(JSON.stringify(message));
  const after = (delay, action) => {
    clearTimeout(timer);
    timer = setTimeout(action, delay);
  };

  const hangUp = () => {
    clearTimeout(timer);
    if (link) Object.assign(link, { onopen: null, onmessage: null, onclose: null }).close();
    link = null;
    isReady = false;
  };

  const lose = ({ code } = {}) => {
    hangUp();
    if (code === SOCKET_CLOSE.signedOut) return emit("refused");
    after(backoff(failures), open);
    failures += 1;
    emit("dropped");
  };

  // A phone that changes network is never told that its socket died.
  const checkPulse = () => {
    send({ ping: true });
    after(SOCKET_HEARTBEAT_MS / 2, lose);
  };

  const open = () => {
    link = new WebSocket(`${apiUrl.replace(/^http/, "ws")}/ws`);
    link.onopen = () => send({ token, watch: null });
    link.onclose = lose;
    link.onmessage = (message) => {
      const { event, data } = JSON.parse(message.data);
      after(SOCKET_HEARTBEAT_MS, checkPulse);
      if (event === "ready") {
        isReady = true;
        failures = 0;
        if (watched) send({ watch: watched });
      }
      emit(event, data);
    };
    after(SOCKET_HEARTBEAT_MS, lose);
  };

  return {
    /** Connects with a token, or disconnects with null. */
    signInAs: (newToken) => {
      hangUp();
      token = newToken;
      if (token) open();
    },
    watch: (businessId) => {
      watched = businessId;
      if (isReady) send({ watch: watched });
    },
    on: (event, handler) => {
      const entry = { event, handler };
      handlers.add(entry);
      return () => handlers.delete(entry);
    },
  };
};
