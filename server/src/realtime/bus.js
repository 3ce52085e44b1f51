import { EventEmitter } from "node:events";
import { setTimeout as sleep } from "node:timers/promises";

import pg from "pg";

import { connectionOptions, DEFAULT_TIMEOUT_MS, KEEPALIVE_SETTINGS } from "../db/pool.js";
import { many } from "../db/statement.js";
import { createPeerMonitor } from "./peerMonitor.js";

const CHANNEL = "citrine_events";
const RECONNECT_MS = 500;
const BATCH_INTERVAL_MS = 25;
const HEARTBEAT_INTERVAL_MS = 5000;
const PEER_TIMEOUT_MS = 20_000;

const broadcast = many(`SELECT pg_notify('${CHANNEL}', message) FROM unnest($messages::text[]) message`);

/**
 * Carries published events to every server, this one included, over LISTEN/NOTIFY. Emits "message" for each, and
 * "lost" when some may have been missed.
 *
 * Events go out after their transaction, not inside it: NOTIFY takes a lock that would make all commits queue up.
 * A server that is killed or disconnected in between loses them, so the others emit "lost" when its heartbeat stops.
 */
export const startBus = async (
  databaseUrl,
  log,
  { timeoutMs = DEFAULT_TIMEOUT_MS, peerTimeoutMs = PEER_TIMEOUT_MS } = {},
) => {
  const bus = new EventEmitter();
  const peers = createPeerMonitor(peerTimeoutMs, () => bus.emit("lost"));
  const queue = [];
  let connection = null;
  let pendingBatch = null;
  let reconnectTimer = null;
  let isStopped = false;

  const publish = (message) => {
    if (queue.push(JSON.stringify(message)) === 1) queueMicrotask(flushQueue);
  };

  const sendHeartbeat = () => {
    if (connection && !isStopped) publish({ peerStatus: "running" });
  };

  // `peerId` is the PostgreSQL process of the sender's connection, so a server that reconnects also times out.
  const updatePeer = (peerId, peerStatus) => {
    if (peerStatus === "stopped") return peers.removePeer(peerId);
    // A new peer must learn of this server before the next interval.
    if (!peers.hasPeer(peerId)) sendHeartbeat();
    peers.recordHeartbeat(peerId);
  };

  const connect = async () => {
    // In pipeline mode pg destroys the connection when a query times out, so an unanswered heartbeat ends it.
    const client = new pg.Client({
      ...connectionOptions(databaseUrl, timeoutMs),
      pipeline: true,
      query_timeout: timeoutMs,
    });
    client.on("error", (error) => log.warn({ err: error }, "event connection lost"));
    client.on("notification", ({ processId, payload }) => {
      const message = JSON.parse(payload);
      if (!message.peerStatus) bus.emit("message", message);
      else if (processId !== client.processID) updatePeer(processId, message.peerStatus);
    });
    await client.connect();
    await client.query(`${KEEPALIVE_SETTINGS}; SET synchronous_commit = off; LISTEN ${CHANNEL}`);
    if (isStopped) return client.end();
    connection = client.once("end", () => {
      connection = null;
      peers.removeAllPeers();
      bus.emit("lost");
      reconnect();
    });
    sendHeartbeat();
  };

  const reconnect = () => {
    if (!isStopped) reconnectTimer = setTimeout(() => connect().then(flushQueue, reconnect), RECONNECT_MS);
  };

  // One batch is under way at a time, which keeps events in order. The pause after it lets the next one fill.
  const flushQueue = () => {
    if (pendingBatch || !connection || queue.length === 0) return;
    pendingBatch = broadcast(connection, { messages: queue.splice(0) })
      .catch((error) => log.warn({ err: error }, "events not sent"))
      .then(() => sleep(BATCH_INTERVAL_MS))
      .finally(() => {
        pendingBatch = null;
        flushQueue();
      });
  };

  await connect();
  const heartbeatTimer = setInterval(sendHeartbeat, HEARTBEAT_INTERVAL_MS);
  return Object.assign(bus, {
    isConnected: () => connection !== null,
    publish,
    stop: async () => {
      isStopped = true;
      clearTimeout(reconnectTimer);
      clearInterval(heartbeatTimer);
      publish({ peerStatus: "stopped" });
      flushQueue();
      while (pendingBatch) await pendingBatch;
      await connection?.end();
    },
  });
};
