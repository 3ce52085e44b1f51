import { join } from "node:path";

import express from "express";

import { readForm } from "../http/bodies.js";
import { networkOf } from "../http/network.js";
import { asProblem } from "../http/problem.js";
import { negotiateLocale } from "./negotiateLocale.js";
import { renderPage } from "./renderPage.js";

const ASSET_DIRECTORY = join(import.meta.dirname, "public");
const ERROR_KEYS = { 403: "forbidden", 404: "notFound", 409: "conflict", 429: "tooOften" };

const createHandler = (page, newContext, countRequest) => async (request, response) => {
  const context = newContext();
  const locale = negotiateLocale(context.settings, request, response);
  response.locals.locale = locale;
  if (page.counted) await countRequest(networkOf(request.ip));
  if (page.method === "post") await readForm(request, response);

  const result = await page.handler({ ...context, locale }, request, response);
  if (result) renderPage(request, response, result);
};

const createErrorHandler =
  ({ settings, log }) =>
  (error, request, response, _next) => {
    const { status } = asProblem(error);
    if (status >= 500) log.error({ err: error, route: request.route?.path }, "page failed");
    // A path that cannot be decoded fails before any handler has run.
    response.locals.locale ??= negotiateLocale(settings, request, response);
    const errorKey = ERROR_KEYS[status] ?? (status >= 500 ? "internal" : "badRequest");
    renderPage(request, response, { view: "error", status, errorKey });
  };

/** Creates the Express router for `pages` and their assets. Its errors are HTML pages, not JSON. */
export const createSite = (pages, newContext, countRequest) => {
  const setHeaders = (response) => response.setHeader("Cache-Control", "public, max-age=3600");
  const site = express.Router().use("/static", express.static(ASSET_DIRECTORY, { setHeaders }));
  for (const page of pages) site[page.method](page.path, createHandler(page, newContext, countRequest));
  return site.use(createErrorHandler(newContext()));
};
