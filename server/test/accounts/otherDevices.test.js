import assert from "node:assert/strict";
import { test } from "node:test";

import { SOCKET_CLOSE } from "@citrine/core/socket";
import { signIn, signUp } from "@citrine/dev/kit/people.js";
import { listenAs } from "@citrine/dev/kit/socket.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

test("signing out other devices revokes only the user's other sessions", async () => {
  const [phone, otherUser] = await Promise.all([signUp(server), signUp(server)]);
  const tablet = await signIn(server, phone.identifier);
  assert.deepEqual(await phone.post("/auth/sign-out-others"), { revokedCount: 1 });

  const responses = await Promise.all([phone, tablet, otherUser].map((caller) => caller.attempt.get("/me")));
  assert.deepEqual(responses.map(outcome), ["200", "401 signed_out", "200"]);
});

test("signing out other devices closes their sockets", async () => {
  const phone = await signUp(server);
  const socket = await listenAs(server, await signIn(server, phone.identifier));
  await phone.post("/auth/sign-out-others");
  assert.equal(await socket.closed, SOCKET_CLOSE.signedOut);
});
