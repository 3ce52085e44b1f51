import assert from "node:assert/strict";
import { execFile } from "node:child_process";
import { join } from "node:path";
import { test } from "node:test";
import { promisify } from "node:util";

import { signUp } from "@citrine/dev/kit/people.js";

import { serverForTests } from "../support/server.js";
import { findTablesContaining } from "./catalogue.js";

const COMMAND_PATH = join(import.meta.dirname, "../../src/deletion/command.js");

const server = await serverForTests();
const env = { ...process.env, DATABASE_URL: server.settings.DATABASE_URL };

const runCommand = (identifier) => promisify(execFile)(process.execPath, [COMMAND_PATH, identifier], { env });

test("the operator's command deletes the account of an address in any letter case", async () => {
  const { identifier } = await signUp(server);
  await runCommand(identifier.toUpperCase());
  await server.settle();
  assert.deepEqual(await findTablesContaining(server, [identifier]), []);
});

test("the command fails for an address without an account", async () => {
  await assert.rejects(runCommand("nobody@example.com"), { code: 1, stderr: "No account uses nobody@example.com.\n" });
});
