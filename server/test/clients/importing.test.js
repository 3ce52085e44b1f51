import assert from "node:assert/strict";
import { test } from "node:test";
import { setTimeout } from "node:timers/promises";

import { LIMITS } from "@citrine/core/limits";

import { addNewClients, lockImporting } from "../../src/clients/import/queries.js";
import { transact } from "../../src/db/transact.js";
import { serverForTests } from "../support/server.js";
import { swollenWorkbook, workbook } from "./files.js";
import { openSalonWithList } from "./support.js";

const server = await serverForTests({ settings: { LOG_LEVEL: "silent" } });

const listOf = (count) =>
  ["Name,Phone", ...Array.from({ length: count }, (_unused, index) => `Ana,${600_000_000 + index}`)].join("\n");
const counts = ({ body: { added, skipped } }) => ({ added, skipped });
const byRow = (findings) => findings.map(({ row, code }) => `${row} ${code}`);

test("the result says by row what was skipped or left out, and a preview says the same but saves nothing", async () => {
  const salon = await openSalonWithList(server);
  await salon.add("Inès Lefèvre", { phone: "612345678", notes: "Mine" });
  const file = `Name,Phone,Email,Notes
INES LEFEVRE,+34 612 34 56 78,,Theirs
Teo Lefèvre,612345678,,
,699000111,,
teo lefevre,0034612345678,,
Noa García,6123,noa@,,stray
${"Z".repeat(61)},n/a,-,${"x".repeat(5001)}`;

  const preview = await salon.upload(file, { preview: "true" });
  assert.deepEqual(await salon.names(), ["Inès Lefèvre"]);
  const result = await salon.upload(file);
  assert.deepEqual(result.body, preview.body);

  assert.deepEqual(counts(result), { added: 3, skipped: 3 });
  assert.deepEqual(byRow(result.body.skippedRows), ["2 already_client", "4 no_name", "5 repeated"]);
  assert.deepEqual(byRow(result.body.warnings), [
    "6 invalid_phone",
    "6 invalid_email",
    "6 extra_cells",
    "7 name_shortened",
    "7 notes_shortened",
  ]);
  assert.deepEqual(await salon.details(), [
    ["Inès Lefèvre", "+34612345678", null, "Mine"],
    ["Noa García", null, null, ""],
    ["Teo Lefèvre", "+34612345678", null, ""],
    ["Z".repeat(60), null, null, "x".repeat(5000)],
  ]);
});

test("the same file adds nobody a second time, even when both are sent at once", async () => {
  const salon = await openSalonWithList(server);
  const replies = await Promise.all([salon.upload(listOf(50)), salon.upload(listOf(50))]);
  assert.deepEqual(replies.map(({ body }) => body.added).sort(), [0, 50]);
  assert.equal((await salon.list()).length, 50);
});

test("an import waits for one that another server is still saving", async () => {
  const salon = await openSalonWithList(server);
  const businessId = salon.business.id;
  const clients = JSON.stringify([{ row: 2, name: "Ana", foldedName: "ana", notes: "" }]);
  const waitingForUs = "SELECT FROM pg_locks WHERE NOT granted AND pg_backend_pid() = ANY(pg_blocking_pids(pid))";

  const { second } = await transact(server, async ({ db }) => {
    await lockImporting(db, { businessId });
    await addNewClients(db, { businessId, clients, preview: false, now: server.clock.now() });
    const reply = salon.upload("Name\nAna\nHugo");
    while ((await db.query(waitingForUs)).rowCount === 0) assert.ok(!(await Promise.race([reply, setTimeout(20)])));
    return { second: reply };
  });
  assert.deepEqual(counts(await second), { added: 1, skipped: 1 });
});

test("the owner matches columns whose headings are unknown or missing", async () => {
  const salon = await openSalonWithList(server);
  const file = "Handy;Kunde\n612345678;Ana Muñoz";
  assert.equal((await salon.upload(file)).code, "no_name_column");
  assert.deepEqual((await salon.upload(file, { preview: "1" })).body.columns, [
    { heading: "Handy", example: "612345678", field: "ignore" },
    { heading: "Kunde", example: "Ana Muñoz", field: "ignore" },
  ]);
  await salon.upload(file, { columns: "mobile,name" });
  await salon.upload("Torres;Hugo;699000111", { columns: "lastName,name,phone" });
  assert.deepEqual(await salon.details(), [
    ["Ana Muñoz", "+34612345678", null, ""],
    ["Hugo Torres", "+34699000111", null, ""],
  ]);
});

test("when the database refuses one row, nobody is added", async () => {
  const salon = await openSalonWithList(server);
  await server.db.query("ALTER TABLE client_records ADD CHECK (name <> 'Zoe Refused')");
  assert.equal((await salon.upload(`${listOf(2000)}\nZoe Refused,`)).status, 500);
  assert.deepEqual(await salon.list(), []);
});

test("20,000 rows are taken", async () => {
  const salon = await openSalonWithList(server);
  assert.deepEqual(counts(await salon.upload(listOf(LIMITS.importRows))), { added: 20_000, skipped: 0 });
  assert.deepEqual(await salon.names("600 019 999"), ["Ana"]);
});

const REFUSALS = [
  ["20,001 rows", listOf(LIMITS.importRows + 1), "413 list_too_long"],
  ["201 columns", `Name\n${"x;".repeat(201)}`, "413 list_too_long"],
  ["more than 5 MB", Buffer.alloc(LIMITS.importBytes + 1, "a"), "413 too_large"],
  ["a workbook that unpacks to 1 GB", swollenWorkbook(1024), "413 list_too_heavy"],
  ["a workbook that hides how large it is", swollenWorkbook(1024, 1), "413 list_too_heavy"],
  ["half a workbook", (await workbook({ Clients: [["Name"], ["Ana"]] })).subarray(0, 900), "400 damaged_workbook"],
  ["an old .xls", Buffer.from(`d0cf11e0a1b11ae1${"00".repeat(504)}`, "hex"), "415 not_a_list"],
  ["a PDF", "%PDF-1.7\n1 0 obj", "415 not_a_list"],
  ["contact cards", "BEGIN:VCARD\nFN:Ana\nEND:VCARD", "415 not_a_list"],
  ["an empty file", "", "400 empty_list"],
  ["headings alone", "Name,Phone\n", "400 empty_list"],
  ["a quotation mark left open", 'Name,Notes\nAna,"short\nHugo,long', "400 broken_quotes"],
];

for (const [what, file, answer] of REFUSALS) {
  test(`${what} gets ${answer}`, async () => {
    const salon = await openSalonWithList(server);
    const { status, code } = await salon.upload(file);
    assert.equal(`${status} ${code}`, answer);
    assert.deepEqual(await salon.list(), []);
  });
}
