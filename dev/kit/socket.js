import { once } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import WebSocket from "ws";

const PATIENCE_MS = 20_000;

/**
 * Opens /ws and sends `greeting`. `heard` keeps every message, `next(event, matches)` waits for the data of one that it
 * has not given before, and `closed` resolves to the close code.
 */
export const openSocket = async (server, greeting) => {
  const socket = new WebSocket(`${server.url.replace(/^http/, "ws")}/ws`);
  const heard = [];
  const given = new Set();
  const closed = new Promise((resolve) => socket.once("close", resolve));
  socket.on("message", (bytes) => heard.push(JSON.parse(bytes)));

  const send = (message) => socket.send(JSON.stringify(message));
  const next = async (event, matches = () => true) => {
    const signal = AbortSignal.timeout(PATIENCE_MS);
    const isWanted = (message) => message.event === event && !given.has(message) && matches(message.data);
    while (!heard.some(isWanted)) await once(socket, "message", { signal });
    const message = heard.find(isWanted);
    given.add(message);
    return message.data;
  };

  await once(socket, "open");
  send(greeting);
  return { heard, next, send, closed, close: () => socket.close() };
};

/** A socket on which `person` is signed in and ready. */
export const listenAs = async (server, person, greeting) => {
  const socket = await openSocket(server, { token: person.token, ...greeting });
  await socket.next("ready");
  return socket;
};

/** Like `listenAs`, but connects again for as long as the server closes the socket with `tryAgain`. */
export const reconnectAs = async (server, person) => {
  const socket = await openSocket(server, { token: person.token });
  const closeCode = await Promise.race([socket.next("ready"), socket.closed]);
  return closeCode === SOCKET_CLOSE.tryAgain ? sleep(50).then(() => reconnectAs(server, person)) : socket;
};
