import assert from "node:assert/strict";
import { mock, test } from "node:test";

import { transact } from "../../src/db/transact.js";
import { serverForTests } from "../support/server.js";

const DIVISION_BY_ZERO = { code: "22012" };

const server = await serverForTests();

const deferFailingStatement = ({ db, awaitAtCommit }) => awaitAtCommit(db.query("SELECT 1 / 0"));

test("a deferred statement that fails rolls the transaction back", async () => {
  const work = async (context) => {
    await context.db.query("INSERT INTO sms_days (day, sent) VALUES ('2027-06-10', 1)");
    deferFailingStatement(context);
  };

  await assert.rejects(transact(server.newContext(), work), DIVISION_BY_ZERO);
  assert.equal((await server.db.query("SELECT FROM sms_days")).rowCount, 0);
});

test("a deferred statement that fails discards the transaction's events", async () => {
  const publish = mock.fn();
  const work = (context) => {
    context.publish({ event: "slot_taken" });
    deferFailingStatement(context);
  };

  await assert.rejects(transact({ ...server.newContext(), publish }, work), DIVISION_BY_ZERO);
  assert.equal(publish.mock.callCount(), 0);
});

test("the error of a deferred statement is thrown instead of that of the next statement", async () => {
  const work = async (context) => {
    deferFailingStatement(context);
    await context.db.query("SELECT 1");
  };

  await assert.rejects(transact(server.newContext(), work), DIVISION_BY_ZERO);
});

test("the error of a statement is thrown instead of that of a later deferred statement", async () => {
  const work = ({ db, awaitAtCommit }) => {
    const failingStatement = db.query("SELECT 1 / 0");
    awaitAtCommit(db.query("SELECT 1"));
    return failingStatement;
  };

  await assert.rejects(transact(server.newContext(), work), DIVISION_BY_ZERO);
});
