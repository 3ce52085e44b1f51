import { EventEmitter } from "node:events";

import pg from "pg";

import { connectionOptions } from "../db/pool.js";
import { many } from "../db/statement.js";

const CHANNEL = "citrine_events";
const RECONNECT_MS = 500;

const broadcast = many(`SELECT pg_notify('${CHANNEL}', message) FROM unnest($messages::text[]) message`);

/**
 * Carries published events to every server, this one included, over LISTEN/NOTIFY. Emits "message" for each, and
 * "lost" when some may have been missed.
 *
 * Events go out after their transaction, not inside it: NOTIFY takes a lock that would make all commits queue up.
 */
export const startBus = async (databaseUrl, log) => {
  const bus = new EventEmitter();
  const waiting = [];
  let connection = null;
  let sending = null;
  let retry = null;
  let stopped = false;

  const connect = async () => {
    const client = new pg.Client(connectionOptions(databaseUrl));
    client.on("error", (error) => log.warn({ err: error }, "event connection lost"));
    client.on("notification", ({ payload }) => bus.emit("message", JSON.parse(payload)));
    await client.connect();
    await client.query(`SET synchronous_commit = off; LISTEN ${CHANNEL}`);
    if (stopped) return client.end();
    connection = client.once("end", () => {
      connection = null;
      bus.emit("lost");
      reconnect();
    });
  };

  const reconnect = () => {
    if (!stopped) retry = setTimeout(() => connect().then(send, reconnect), RECONNECT_MS);
  };

  // One batch is under way at a time, which keeps events in order.
  const send = () => {
    if (sending || !connection || waiting.length === 0) return;
    sending = broadcast(connection, { messages: waiting.splice(0) })
      .catch((error) => log.warn({ err: error }, "events not sent"))
      .finally(() => {
        sending = null;
        send();
      });
  };

  await connect();
  return Object.assign(bus, {
    isConnected: () => connection !== null,
    publish: (event) => {
      if (waiting.push(JSON.stringify(event)) === 1) queueMicrotask(send);
    },
    stop: async () => {
      stopped = true;
      clearTimeout(retry);
      while (sending) await sending;
      await connection?.end();
    },
  });
};
