import { randomInt } from "node:crypto";
import { once } from "node:events";
import { createServer } from "node:net";

/** A port to listen on soon. It lies below the range from which outgoing connections take theirs meanwhile. */
export const freePort = async () => {
  const port = randomInt(10_100, 32_000);
  const probe = createServer().listen(port, "127.0.0.1");
  try {
    await once(probe, "listening");
  } catch {
    return freePort();
  }
  await once(probe.close(), "close");
  return port;
};
