import { id } from "@citrine/core/schemas/fields";
import { SOCKET_CLOSE, SOCKET_HEARTBEAT_MS } from "@citrine/core/socket";
import { WebSocketServer } from "ws";
import * as z from "zod";

import { userOfToken } from "../accounts/sessions.js";
import { createNoticeLoader } from "../notices/noticeLoader.js";
import { rooms } from "./events.js";
import { createRoomIndex } from "./roomIndex.js";

const SIGN_IN_WITHIN_MS = 10_000;

const clientMessage = z.object({ token: z.string().optional(), watch: id.nullish(), ping: z.boolean().optional() });

const readMessage = (bytes) => {
  try {
    return clientMessage.parse(JSON.parse(bytes));
  } catch {
    return {};
  }
};

// A socket hears of every slot taken until it says which business it watches, or null for none.
const roomsOf = (user, watch) => [
  rooms.user(user.id),
  rooms.session(user.sessionId),
  ...(watch === null ? [] : [watch ? rooms.slotsOf(watch) : rooms.allSlots]),
];

const send = (socket, message) => socket.send(JSON.stringify(message));

/** Serves /ws: signs sockets in, and passes each event on the bus to those that it is for. */
export const serveSockets = (httpServer, bus, newContext) => {
  const { log } = newContext();
  const server = new WebSocketServer({ noServer: true, path: "/ws", maxPayload: 1024 });
  const index = createRoomIndex();
  const loadNotice = createNoticeLoader(newContext);
  const silent = new WeakSet();
  let endedSessionCount = 0;

  // A session that ends during the look-up has no socket in its room to close yet, so the look-up is repeated.
  const authenticateToken = async (token) => {
    const previousCount = endedSessionCount;
    const user = await userOfToken(newContext(), token);
    return user && endedSessionCount !== previousCount ? authenticateToken(token) : user;
  };

  const signIn = async (socket, { token, watch }) => {
    const user = token && (await authenticateToken(token));
    if (!user) return socket.close(SOCKET_CLOSE.signedOut);
    if (!bus.isConnected() || socket.readyState !== socket.OPEN) return socket.close(SOCKET_CLOSE.tryAgain);

    index.place(socket, roomsOf(user, watch));
    socket.on("message", (bytes) => {
      const message = readMessage(bytes);
      if (message.watch !== undefined) index.place(socket, roomsOf(user, message.watch));
      if (message.ping) send(socket, { event: "pong" });
    });
    send(socket, { event: "ready" });
  };

  const welcome = (socket) => {
    const deadline = setTimeout(() => socket.close(SOCKET_CLOSE.tryAgain), SIGN_IN_WITHIN_MS);
    socket.once("message", (bytes) => {
      clearTimeout(deadline);
      signIn(socket, readMessage(bytes)).catch(() => socket.close(SOCKET_CLOSE.tryAgain));
    });
    socket.on("pong", () => silent.delete(socket));
    socket.on("error", () => socket.terminate());
    socket.on("close", () => {
      clearTimeout(deadline);
      index.place(socket, []);
    });
  };

  const deliverEvent = async ({ to, event, data }) => {
    if (event === "session_ended") endedSessionCount += 1;
    const sockets = index.socketsIn(to);
    if (sockets.size === 0) return;
    if (event === "session_ended") return sockets.forEach((socket) => socket.close(SOCKET_CLOSE.signedOut));
    // Only a server that holds one of the reader's sockets spends time wording a notice.
    const content = event === "notification" ? await loadNotice(data.id) : data;
    if (content) sockets.forEach((socket) => send(socket, { event, data: content }));
  };

  // Phones then reconnect and fetch what they missed.
  const closeSockets = (sockets) => sockets.forEach((socket) => socket.close(SOCKET_CLOSE.tryAgain));

  const heartbeat = setInterval(() => {
    for (const socket of server.clients) {
      if (silent.has(socket)) socket.terminate();
      else socket.ping();
      silent.add(socket);
    }
  }, SOCKET_HEARTBEAT_MS);

  httpServer.on("upgrade", (request, stream, head) => server.handleUpgrade(request, stream, head, welcome));
  bus.on("message", (message) =>
    deliverEvent(message).catch((error) => {
      log.warn({ err: error }, "event not delivered");
      closeSockets(index.socketsIn(message.to));
    }),
  );
  bus.on("lost", () => closeSockets(server.clients));

  return {
    close: () => {
      clearInterval(heartbeat);
      server.close();
      closeSockets(server.clients);
    },
  };
};
