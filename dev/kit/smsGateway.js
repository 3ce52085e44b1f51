import { once } from "node:events";

import express from "express";

/** The gateway refuses this number. */
export const UNKNOWN_NUMBER = "+34600000000";

/** An SMS gateway on loopback: `{url, stop}`. It hands each message to `outbox` before it answers. */
export const startSmsGateway = async (outbox) => {
  const listener = express()
    .post("/send", express.json(), async ({ body }, response) => {
      if (body.to === UNKNOWN_NUMBER) return response.status(422).json({ refused: body });
      await outbox.send(body);
      response.sendStatus(202);
    })
    .listen(0, "127.0.0.1");
  await once(listener, "listening");

  return { url: `http://127.0.0.1:${listener.address().port}/send`, stop: () => once(listener.close(), "close") };
};
