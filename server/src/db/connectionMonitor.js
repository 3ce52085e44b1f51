import pg from "pg";

const TOO_MANY_CONNECTIONS = "53300";

// A backend that has only just become idle counts as busy, since its response may still be in transit.
const SELECT_BUSY_BACKENDS = `
  SELECT pid FROM pg_stat_activity
  WHERE usename = session_user
    AND (wait_event_type IS DISTINCT FROM 'Client' OR state_change > now() - $1 * interval '1 millisecond')`;

/** Asks over a new connection which backends are running a statement. Rejects if that takes over `timeoutMs`. */
const fetchBusyBackendIds = async (connectionOptions, timeoutMs) => {
  const client = new pg.Client(connectionOptions);
  const timer = setTimeout(() => client.connection.stream.destroy(), timeoutMs);
  // `connect` and `query` reject with the same error.
  client.on("error", () => {});
  try {
    await client.connect();
    const { rows } = await client.query(SELECT_BUSY_BACKENDS, [timeoutMs / 4]);
    return rows.map(({ pid }) => pid);
  } finally {
    await client.end();
    clearTimeout(timer);
  }
};

/**
 * Detects within `timeoutMs` that the network has stopped passing a connection's packets. When a statement gets no
 * response for half that time, PostgreSQL has the other half to confirm that it is still running. pg's `query_timeout`
 * would also abort migrations, lock waits and large imports.
 */
export const createConnectionMonitor = (connectionOptions, timeoutMs) => {
  const stepTimeoutMs = timeoutMs / 2;
  const sockets = new Set();
  let pendingProbe = null;

  const isBackendBusy = async (backendId) => {
    pendingProbe ??= fetchBusyBackendIds(connectionOptions, stepTimeoutMs).finally(() => {
      pendingProbe = null;
    });
    try {
      return (await pendingProbe).includes(backendId);
    } catch (error) {
      // A database without a free connection is reachable, so the next probe decides.
      return error.code === TOO_MANY_CONNECTIONS;
    }
  };

  // The other connections share the network path, and each would otherwise time out a request of its own.
  const destroyAllSockets = () => {
    for (const socket of sockets) socket.destroy(new Error(`PostgreSQL did not respond within ${timeoutMs} ms.`));
  };

  const watchClient = async (client) => {
    const socket = client.connection.stream;
    let backendId = null;

    const handleInactivity = async () => {
      // An unacknowledged close would keep the process from exiting.
      if (socket.writableEnded) return socket.destroy();
      if (client.readyForQuery) return;

      const previousByteCount = socket.bytesRead;
      const isBusy = await isBackendBusy(backendId);
      if (socket.destroyed || socket.bytesRead > previousByteCount) return;
      if (isBusy) socket.setTimeout(stepTimeoutMs);
      else destroyAllSockets();
    };

    sockets.add(socket);
    socket.once("close", () => sockets.delete(socket));
    socket.setTimeout(stepTimeoutMs).on("timeout", handleInactivity);
    // Behind a pooler, `client.processID` is not the backend's.
    const { rows } = await client.query("SELECT pg_backend_pid() AS pid");
    backendId = rows[0].pid;
  };

  return { watchClient };
};
