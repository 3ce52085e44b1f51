import express from "express";
import helmet from "helmet";

import { createSite } from "../web/createSite.js";
import { endpoint } from "./endpoint.js";
import { asProblem, Problem } from "./problem.js";
import { createRateLimit } from "./rateLimit.js";

// The route's pattern is logged, never the address, headers or body, which can hold tokens, codes and positions.
const logRequests = (log) => (request, response, next) => {
  const began = performance.now();
  response.on("finish", () => {
    const ms = Math.round(performance.now() - began);
    log.info({ method: request.method, route: request.route?.path, status: response.statusCode, ms }, "request");
  });
  next();
};

const keepOutOfCaches = (_request, response, next) => {
  response.setHeader("Cache-Control", "no-store");
  next();
};

const answerError = (log) => (error, request, response, _next) => {
  const { status, code, message, fields, retryAfterSeconds } = asProblem(error);
  if (status >= 500) log.error({ err: error, route: request.route?.path }, "request failed");
  if (response.headersSent) return response.destroy();
  if (retryAfterSeconds) response.setHeader("Retry-After", retryAfterSeconds);
  response.status(status).json({ error: { code, message, fields } });
};

export const createApi = ({ routes, pages }, newContext) => {
  const { settings, log } = newContext();
  const countRequest = createRateLimit(settings.RATE_LIMIT_PER_MINUTE);
  const api = express().set("trust proxy", settings.TRUST_PROXY).set("etag", false).disable("x-powered-by");

  // The rest of helmet's headers apply only to HTML pages.
  api.use(logRequests(log), helmet.strictTransportSecurity(), helmet.xContentTypeOptions(), keepOutOfCaches);
  for (const route of routes) api[route.method.toLowerCase()](route.path, endpoint(route, newContext, countRequest));
  api.use(helmet(), createSite(pages, newContext, countRequest));
  api.use((_request, _response, next) => next(new Problem("not_found")), answerError(log));
  return api;
};
