import { upsertModerator } from "@citrine/server/moderation/moderators/queries";

import { lastCodeSentTo } from "./people.js";

export const addModerator = (server, email) => upsertModerator(server.db, { email });

export const reportPost = (reporter, post, details) =>
  reporter.post("/reports", { targetType: post.kind, targetId: post.id, reason: "spam", ...details });

export const reportBusiness = (reporter, business, details) =>
  reporter.post("/reports", { targetType: "business", targetId: business.id, reason: "fake", ...details });

/**
 * An HTTP client for the server's pages that keeps cookies and the last CSRF token, and follows no redirect.
 * `get` and `submit` return `{status, headers, html}`.
 */
export const createWebClient = (server) => {
  const cookies = new Map();
  let csrfToken = "";

  const sendRequest = async (path, { headers, ...options }) => {
    const response = await fetch(new URL(path, server.url), {
      redirect: "manual",
      headers: { cookie: [...cookies.values()].join("; "), ...headers },
      ...options,
    });
    for (const cookie of response.headers.getSetCookie()) cookies.set(cookie.split("=")[0], cookie.split(";")[0]);
    const html = await response.text();
    csrfToken = /name="csrfToken" value="([^"]+)"/.exec(html)?.[1] ?? csrfToken;
    return { status: response.status, headers: response.headers, html };
  };

  return {
    get: (path, headers) => sendRequest(path, { headers }),
    submit: (path, fields) =>
      sendRequest(path, { method: "POST", body: new URLSearchParams({ csrfToken, ...fields }) }),
    getCsrfToken: () => csrfToken,
  };
};

/** Completes both steps of the console's sign-in form, and returns the last response. */
export const submitSignIn = async (server, client, email) => {
  await client.get("/admin/sign-in");
  await client.submit("/admin/sign-in", { email });
  return client.submit("/admin/sign-in", { email, code: lastCodeSentTo(server, email) });
};

export const findReports = async (server, target) =>
  (await server.db.query("SELECT * FROM reports WHERE target_id = $1 ORDER BY seq", [target.id])).rows;

/** Adds a moderator and signs them in. Returns their web client, with `openReport(target)` and `decide(target, status)`. */
export const signInModerator = async (server, email = "moderator@example.com") => {
  const client = createWebClient(server);
  await addModerator(server, email);
  await submitSignIn(server, client, email);
  await client.get("/admin");

  return {
    ...client,
    openReport: async (target) => client.get(`/admin/reports/${(await findReports(server, target))[0].id}`),
    decide: async (target, status, fields) => {
      const [report] = await findReports(server, target);
      const form = { previousStatus: report.status, status, reason: report.reason, ...fields };
      return client.submit(`/admin/reports/${report.id}`, form);
    },
  };
};
