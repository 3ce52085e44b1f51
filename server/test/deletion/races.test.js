import assert from "node:assert/strict";
import { readdir } from "node:fs/promises";
import { test } from "node:test";

import { fileForm } from "@citrine/dev/kit/caller.js";
import { signUp } from "@citrine/dev/kit/people.js";
import { jpegBytes } from "@citrine/dev/kit/pictures.js";
import { openSalon } from "@citrine/dev/kit/salon.js";

import { waitUntilBlocked } from "../support/locks.js";
import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { findTablesContaining } from "./catalogue.js";

const server = await serverForTests();

/** Locks row `id` of `table`, sends each request once the previous one has blocked, unlocks, and returns the outcomes. */
const interleaveRequests = async (table, id, requests) => {
  const connection = await server.db.connect();
  const responses = [];
  try {
    await connection.query("BEGIN");
    await connection.query(`SELECT FROM ${table} WHERE id = $1 FOR UPDATE`, [id]);
    for (const sendRequest of requests) {
      responses.push(sendRequest());
      await waitUntilBlocked(server, responses.length);
    }
  } finally {
    await connection.query("ROLLBACK");
    connection.release();
  }
  return (await Promise.all(responses)).map(outcome);
};

const createRequests = async () => {
  const [salon, client] = await Promise.all([openSalon(server), signUp(server)]);
  return {
    salon,
    client,
    bookVisit: () => client.attempt.post("/appointments", salon.request("09:00"), { "idempotency-key": "first" }),
    deleteClient: () => client.attempt.delete("/me"),
    deleteOwner: () => salon.owner.attempt.delete("/me"),
  };
};

test("a booking in flight when its client's deletion starts is anonymised", async () => {
  const { salon, client, bookVisit, deleteClient } = await createRequests();
  assert.deepEqual(await interleaveRequests("staff", salon.team[0].id, [bookVisit, deleteClient]), ["201", "204"]);
  assert.deepEqual(await findTablesContaining(server, [client.id, client.identifier]), ["users"]);
});

test("a booking sent during its client's deletion is refused", async () => {
  const { client, bookVisit, deleteClient } = await createRequests();
  assert.deepEqual(await interleaveRequests("users", client.id, [deleteClient, bookVisit]), ["204", "401 signed_out"]);
});

test("an upload sent during the deletion is refused and leaves no file", async () => {
  const { client, deleteClient } = await createRequests();
  const form = fileForm(await jpegBytes());
  const uploadFile = () => client.attempt.post("/media", form);
  assert.deepEqual(await interleaveRequests("users", client.id, [deleteClient, uploadFile]), ["204", "401 signed_out"]);
  assert.deepEqual(await readdir(server.settings.MEDIA_DIR), []);
});

test("a booking in flight when the owner's deletion starts is cancelled with a notice", async () => {
  const { salon, client, bookVisit, deleteOwner } = await createRequests();
  assert.deepEqual(await interleaveRequests("businesses", salon.business.id, [bookVisit, deleteOwner]), ["201", "204"]);
  assert.equal((await client.get("/notifications")).items[0].kind, "business_closed");
});

test("a booking sent during the owner's deletion is refused", async () => {
  const { salon, bookVisit, deleteOwner } = await createRequests();
  const outcomes = await interleaveRequests("businesses", salon.business.id, [deleteOwner, bookVisit]);
  assert.deepEqual(outcomes, ["204", "404 not_found"]);
});
