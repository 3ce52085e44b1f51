import { after, beforeEach } from "node:test";

import { START_OF_TESTS, startThrowawayServer } from "@citrine/dev/kit/throwawayServer.js";

/** One server for a test file. Each test starts at the same instant, and makes its own people and businesses. */
export const serverForTests = async (options) => {
  const server = await startThrowawayServer(options);
  beforeEach(() => server.clock.set(START_OF_TESTS));
  after(server.stop);
  return server;
};
