import { normaliseEmail, normalisePhone } from "@citrine/core/contact";
import { instant } from "@citrine/core/schemas/fields";
import express from "express";

import { mapLabels } from "./mapLabels.js";

// An unescaped "+" in a query string arrives as a space.
const addressOf = (typed) => normaliseEmail(typed) ?? normalisePhone(typed.replace(/^ /, "+")) ?? typed;

export const devRoutes = ({ db, clock, outbox, setClock }) => {
  const clockState = () => ({ now: clock.now(), stopped: clock.isStopped() });

  return express
    .Router()
    .get("/dev/outbox", ({ query }, response) =>
      response.json({ items: outbox.sentTo(query.to && addressOf(String(query.to))) }),
    )
    .get("/dev/map-labels", mapLabels(db))
    .get("/dev/clock", (_request, response) => response.json(clockState()))
    .put("/dev/clock", express.json(), async ({ body }, response) => {
      const { success, data } = instant.nullable().safeParse(body?.now);
      if (!success) {
        const message = "now must be an ISO 8601 instant, or null.";
        return response.status(400).json({ error: { code: "invalid_input", message, fields: { now: "invalid" } } });
      }
      await setClock(data);
      response.json(clockState());
    });
};
