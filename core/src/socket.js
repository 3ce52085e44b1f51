export const SOCKET_HEARTBEAT_MS = 25_000;

/** Why the server closes a socket. Only `signedOut` means that the session is over. */
export const SOCKET_CLOSE = { signedOut: 4401, tryAgain: 1013 };
