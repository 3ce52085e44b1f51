import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { test } from "node:test";
import { fileURLToPath } from "node:url";
import { promisify } from "node:util";

import { HOUR } from "@citrine/core/time";
import { callerFor } from "@citrine/dev/kit/caller.js";
import {
  addModerator,
  createWebClient,
  findReports,
  reportPost,
  signInModerator,
  submitSignIn,
} from "@citrine/dev/kit/moderation.js";
import { lastCodeSentTo, signUp } from "@citrine/dev/kit/people.js";
import { publish } from "@citrine/dev/kit/posts.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { pages } from "../../src/features.js";
import { serverForTests } from "../support/server.js";

const COMMAND_PATH = fileURLToPath(new URL("../../src/moderation/moderators/command.js", import.meta.url));

const server = await serverForTests();
const moderator = await signInModerator(server);
const [salon, reporter] = await Promise.all([openSalon(server), signUp(server)]);

const runCommand = (...args) =>
  promisify(execFile)(process.execPath, [COMMAND_PATH, ...args], {
    env: { ...process.env, DATABASE_URL: server.settings.DATABASE_URL },
  });

const createReportedPost = async (caption) => {
  const post = await publish(salon, { caption });
  await reportPost(reporter, post);
  return post;
};

const assertSignedOut = ({ headers }, message) => assert.equal(headers.get("location"), "/admin/sign-in", message);

test("the open queue pages oldest first and lists each target once", async () => {
  const first = await createReportedPost("First caption");
  await reportPost(await signUp(server), first);
  await createReportedPost("Second caption");

  const firstPage = await moderator.get("/admin?limit=1");
  assert.match(firstPage.html, /First caption.*2 reports/s);
  const { html } = await moderator.get(`/admin?cursor=${/cursor=(\w+)/.exec(firstPage.html)[1]}`);
  assert.match(html, /Second caption/);
  assert.doesNotMatch(html, /First caption/);
});

test("a decision moves the report to the queue of its new status", async () => {
  await moderator.decide(await createReportedPost("Moved caption"), "actioned");
  assert.doesNotMatch((await moderator.get("/admin")).html, /Moved caption/);
  assert.match((await moderator.get("/admin?status=actioned")).html, /Moved caption/);
});

test("the log names the moderator and the change", async () => {
  const colleague = await signInModerator(server, "colleague@example.com");
  await colleague.decide(await createReportedPost(), "reviewed");
  assert.match((await moderator.get("/admin/log?limit=1")).html, /From “Open” to “Reviewed”.*colleague@example.com/s);
});

test("names, captions and report text are escaped", async () => {
  const markup = `"><marquee>x</marquee>`;
  const post = await publish(await openSalon(server, { business: { name: markup } }), { caption: markup });
  await reportPost(reporter, post, { text: markup });
  const responses = [await moderator.get("/admin"), await moderator.openReport(post)];
  await moderator.decide(post, "actioned");

  for (const { html } of [...responses, await moderator.get("/admin/log")]) {
    assert.match(html, /&quot;&gt;&lt;marquee&gt;/);
    assert.doesNotMatch(html, /<marquee/);
  }
});

test("every console page redirects a visitor to sign-in", async () => {
  const visitor = createWebClient(server);
  await visitor.get("/admin/sign-in");
  for (const { method, path } of pages.filter((page) => /^\/admin(?!\/sign-in)/.test(page.path))) {
    assertSignedOut(await (method === "get" ? visitor.get(path) : visitor.submit(path)), path);
  }
});

test("a form without its own session's CSRF token changes nothing", async () => {
  const post = await createReportedPost();
  const visitor = createWebClient(server);
  await visitor.get("/admin/sign-in");
  for (const csrfToken of ["", visitor.getCsrfToken()]) {
    assert.equal((await moderator.decide(post, "actioned", { csrfToken })).status, 403);
  }
  assert.equal((await findReports(server, post))[0].status, "open");
});

test("an unknown status is refused", async () => {
  assert.equal((await moderator.decide(await createReportedPost(), "deleted")).status, 400);
});

test("a moderator cannot read a photo that was not reported", async () => {
  const [report] = await findReports(server, await createReportedPost());
  const [, mediaId] = /media\/(.+)\.jpg/.exec((await publish(salon)).mediaUrls[0]);
  assert.equal((await moderator.get(`/admin/reports/${report.id}/photos/${mediaId}`)).status, 404);
});

test("a correct code opens no session for an address that is not a moderator's", async () => {
  const client = createWebClient(server);
  assert.equal((await submitSignIn(server, client, "stranger@example.com")).status, 403);
  assertSignedOut(await client.get("/admin"));
});

test("a code requested in the app does not open the console", async () => {
  const email = "both@example.com";
  await addModerator(server, email);
  await callerFor(server).post("/auth/request-code", { identifier: email });
  const client = createWebClient(server);
  await client.get("/admin/sign-in");
  assert.match(
    (await client.submit("/admin/sign-in", { email, code: lastCodeSentTo(server, email) })).html,
    /code is wrong/,
  );
});

test("signing out ends the session", async () => {
  const client = await signInModerator(server, "leaving@example.com");
  await client.submit("/admin/sign-out");
  assertSignedOut(await client.get("/admin"));
});

test("a session expires after 12 hours", async () => {
  server.clock.set(server.clock.now().getTime() + 12 * HOUR);
  assertSignedOut(await moderator.get("/admin"));
});

test("the command adds a moderator under the normalised address", async () => {
  await runCommand("add", " Nora@Example.com");
  const response = await submitSignIn(server, createWebClient(server), "nora@example.com");
  assert.equal(response.headers.get("location"), "/admin");
});

test("the command signs a removed moderator out", async () => {
  const client = await signInModerator(server, "removed@example.com");
  await runCommand("remove", "removed@example.com");
  assertSignedOut(await client.get("/admin"));
});

test("the command refuses an invalid address", () =>
  assert.rejects(runCommand("add", "nora"), /not a valid e-mail address/));
