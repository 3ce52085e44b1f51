import { timingSafeEqual } from "node:crypto";

import { keyedHash } from "../../accounts/keyedHash.js";
import { Problem } from "../../http/problem.js";
import { getCookieOptions, readCookie } from "../../web/cookies.js";
import { createToken, findModeratorByToken } from "../moderators/sessions.js";

export const SIGN_IN_PATH = "/admin/sign-in";
const COOKIE_NAME = "moderator";

export const setTokenCookie = ({ settings }, response, token) =>
  response.cookie(COOKIE_NAME, token, { ...getCookieOptions(settings), path: "/admin" });

const verifyCsrfToken = (actual, expected) => {
  const [actualBytes, expectedBytes] = [actual, expected].map((value) => Buffer.from(String(value)));
  const isValid = actualBytes.length === expectedBytes.length && timingSafeEqual(actualBytes, expectedBytes);
  if (!isValid) throw new Problem("forbidden");
};

/**
 * Wraps a page handler: adds the cookie's `token` to its context and a `csrfToken` derived from it to its view, and
 * refuses a POST without that value. Before sign-in, the cookie holds a random token that has no session.
 */
export const withCsrfProtection = (handler) => async (context, request, response) => {
  const savedToken = readCookie(request, COOKIE_NAME);
  const token = savedToken || createToken();
  const csrfToken = keyedHash(context, "csrf", token);
  if (request.method === "POST") verifyCsrfToken(request.body?.csrfToken, csrfToken);
  if (!savedToken) setTokenCookie(context, response, token);

  const result = await handler({ ...context, token }, request, response);
  return result && { ...result, csrfToken };
};

/** Like `withCsrfProtection`, and also adds the signed-in `moderator`, or redirects to the sign-in page. */
export const withModerator = (handler) =>
  withCsrfProtection(async (context, request, response) => {
    const moderator = await findModeratorByToken(context, context.token);
    if (!moderator) return response.redirect(303, SIGN_IN_PATH);
    const result = await handler({ ...context, moderator }, request, response);
    return result && { ...result, moderator };
  });
