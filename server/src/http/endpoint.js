import { toIso } from "@citrine/core/time";

import { userOfToken } from "../accounts/sessions.js";
import { requireAccess } from "../businesses/access.js";
import { readJson, uploadReader } from "./bodies.js";
import { createOnce } from "./idempotency.js";
import { networkOf } from "./network.js";
import { parseId, parseIgnoringBlanks, parseInput, Problem } from "./problem.js";

const bearerToken = ({ headers }) => /^Bearer +(\S+)$/i.exec(headers.authorization ?? "")?.[1];

const readParams = (route, request) => {
  const params = { ...request.params };
  for (const name in params) {
    if (name.endsWith("Id")) params[name] = parseId(params[name]);
  }
  return route.params ? { ...params, ...parseInput(route.params, params) } : params;
};

// In a PATCH, null asks to clear the field, so ignoring it would report a change that was not made.
const parseBody = (route, body) =>
  route.method === "PATCH" ? parseInput(route.body, body) : parseIgnoringBlanks(route.body, body, null);

const run = (route, context, input) => {
  const work = (workContext) => route.handler(workContext, input);
  if (!route.transaction) return work(context);
  const key = route.creates && input.headers["idempotency-key"];
  return createOnce(context, { route: route.name, key, input }, work);
};

/** The Express handler for a declared route: who is asking, may they, is it valid, do it, answer. */
export const endpoint = (route, newContext, countRequest) => {
  const readBody = route.upload ? uploadReader(route.upload) : route.body && readJson;

  return async (request, response) => {
    const context = newContext();
    response.setHeader("Server-Time", toIso(context.now));

    const token = bearerToken(request);
    if (token) context.user = await userOfToken(context, token);
    if (!context.user && route.access !== "public") throw new Problem("signed_out");
    if (route.counted) await countRequest(context.user?.id ?? networkOf(request.ip));

    const params = readParams(route, request);
    if (route.access === "team" || route.access === "owner") {
      await requireAccess(context, params.businessId, route.access);
    }

    if (readBody) await readBody(request, response);
    const reply = await run(route, context, {
      params,
      query: route.query && parseIgnoringBlanks(route.query, request.query, ""),
      body: route.body && parseBody(route, request.body ?? {}),
      file: request.file,
      headers: request.headers,
      get ip() {
        return networkOf(request.ip);
      },
    });

    if (typeof reply === "function") await reply(response);
    else if (reply === undefined) response.status(204).end();
    else response.status(route.creates ? 201 : 200).json(reply);
  };
};
