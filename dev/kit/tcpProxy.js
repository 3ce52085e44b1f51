import { once } from "node:events";
import { connect, createServer } from "node:net";

const DEFAULT_POSTGRES_PORT = 5432;

/**
 * A loopback TCP proxy to `targetUrl`: `{url, startOutage, endOutage, stop}`. A connection that is open at any time
 * during an outage never forwards data or a close again, as after a failover or an expired NAT entry.
 */
export const startTcpProxy = async (targetUrl) => {
  const { hostname, port } = new URL(targetUrl);
  const sockets = new Set();
  const peersBySocket = new Map();
  let isInOutage = false;

  const trackSocket = (socket) => {
    sockets.add(socket);
    socket.on("data", (bytes) => peersBySocket.get(socket)?.write(bytes));
    socket.on("end", () => peersBySocket.get(socket)?.end());
    socket.on("error", () => peersBySocket.get(socket)?.destroy());
    socket.on("close", () => {
      sockets.delete(socket);
      peersBySocket.delete(socket);
    });
  };

  const socketOptions = { allowHalfOpen: true, noDelay: true };
  const listener = createServer(socketOptions, (downstream) => {
    trackSocket(downstream);
    if (isInOutage) return;
    const upstream = connect({ host: hostname, port: port || DEFAULT_POSTGRES_PORT, ...socketOptions });
    trackSocket(upstream);
    peersBySocket.set(downstream, upstream).set(upstream, downstream);
  });
  await once(listener.listen(0, "127.0.0.1"), "listening");

  return {
    url: Object.assign(new URL(targetUrl), { host: `127.0.0.1:${listener.address().port}` }).href,
    startOutage: () => {
      isInOutage = true;
      peersBySocket.clear();
    },
    endOutage: () => {
      isInOutage = false;
    },
    stop: () => {
      sockets.forEach((socket) => socket.destroy());
      return once(listener.close(), "close");
    },
  };
};
