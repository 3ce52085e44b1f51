import { once } from "node:events";

import { migrate } from "./db/migrate.js";
import { deliveryTasks, pages, routes, sweeps, tasks } from "./features.js";
import { createApi } from "./http/api.js";
import { createHttpServer } from "./http/createHttpServer.js";
import { runSweeps, startWorker } from "./jobs/worker.js";
import { startEnqueueingCopies } from "./messages/enqueueCopies.js";
import { startBus } from "./realtime/bus.js";
import { serveSockets } from "./realtime/sockets.js";

/**
 * Starts Citrine on the outside world that it is handed: `{settings, log, db, clock, mail, sms, mediaStore}`.
 * `mount` lets an entry point put routes of its own around the API.
 */
export const startServer = async (world, { mount = (api) => api } = {}) => {
  const { settings, log, db, clock } = world;
  await migrate(db, log);

  const bus = await startBus(settings.DATABASE_URL, log, { timeoutMs: settings.DATABASE_TIMEOUT_MS });
  // What every use case takes first. A request adds its `user`; a transaction replaces `db` and `publish`.
  const newContext = () => ({ publish: bus.publish, now: clock.now(), user: null, ...world });

  const httpServer = createHttpServer(mount(createApi({ routes, pages }, newContext)));
  const sockets = serveSockets(httpServer, bus, newContext);
  const worker = await startWorker({ tasks, deliveryTasks, sweeps }, newContext);
  const copyEnqueuer = startEnqueueingCopies(newContext());
  await once(httpServer.listen(settings.PORT, settings.HOST), "listening");

  return {
    port: httpServer.address().port,
    newContext,
    sweep: () => runSweeps(sweeps, newContext()),
    stop: async () => {
      // `httpServer.close` ends only idle connections. A busy one could otherwise send requests indefinitely.
      httpServer.prependListener("request", (_request, response) => response.setHeader("Connection", "close"));
      sockets.close();
      await Promise.all([once(httpServer.close(), "close"), worker.stop(), copyEnqueuer.stop()]);
      await bus.stop();
    },
  };
};
