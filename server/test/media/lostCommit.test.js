import assert from "node:assert/strict";
import { test } from "node:test";

import { fileForm } from "@citrine/dev/kit/caller.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { jpegBytes } from "@citrine/dev/kit/pictures.js";

import { userOfToken } from "../../src/accounts/sessions.js";
import { uploadImage } from "../../src/media/uploadImage.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

/** Wraps `pool` so that a transaction commits, but the response to its COMMIT and all later queries are lost. */
const loseCommitResponse = (pool) => {
  const rejectQuery = () => Promise.reject(new Error("Connection terminated unexpectedly"));
  const connect = async () => {
    const client = await pool.connect();
    const query = (statement, values) =>
      client.query(statement, values).then((result) => (statement === "COMMIT" ? rejectQuery() : result));
    return { query, release: client.release };
  };
  return { connect, query: rejectQuery };
};

test("an upload that is retried after an unanswered commit can be read", async () => {
  const [person, bytes] = await Promise.all([signUp(server), jpegBytes()]);
  const user = await userOfToken(server.newContext(), person.token);
  const context = { ...server.newContext(), user, db: loseCommitResponse(server.db) };
  await assert.rejects(uploadImage(context, bytes, "upload-1"), { code: "unavailable" });

  const { url } = await person.post("/media", fileForm(bytes), { "Idempotency-Key": "upload-1" });

  assert.equal((await person.attempt.get(url)).status, 200);
});
