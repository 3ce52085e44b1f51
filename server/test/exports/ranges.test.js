import assert from "node:assert/strict";
import { test } from "node:test";

import { cashBookOf } from "@citrine/dev/kit/cash.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam } from "@citrine/dev/kit/team.js";

import { serverForTests } from "../support/server.js";
import { downloadCsv, downloadRows } from "./support.js";

const server = await serverForTests();

const BRITISH = { owner: { locale: "en" }, business: { country: "GB" } };
const ONE_DAY = { from: "2027-06-08", to: "2027-06-08" };

const CASH_CONVENTIONS = [
  ["es", "ES", "Fecha;Tipo;", "2027-06-10;Ingreso;1225,50;;Efectivo;Champú;;;;2027-06-10 10:00;;"],
  ["fr", "FR", "Date;Type;", "2027-06-10;Recette;1225,50;;Espèces;Champú;;;;2027-06-10 10:00;;"],
  ["es", "MX", "Fecha,Tipo,", "2027-06-10,Ingreso,1225.50,,Efectivo,Champú,,,,2027-06-10 10:00,,"],
  ["en", "GB", "Date,Type,", "2027-06-10,Income,1225.50,,Cash,Champú,,,,2027-06-10 10:00,,"],
];

for (const [locale, country, expectedHeadings, expectedLine] of CASH_CONVENTIONS) {
  test(`the cash file uses the separator, decimal mark and language of ${locale}-${country}`, async () => {
    const salon = await openSalon(server, { owner: { locale }, business: { country } });
    await cashBookOf(server, salon).add({ amount: "1225.50", description: "Champú" });

    const [headings, ...lines] = (await downloadCsv(salon, "cash")).split("\r\n");
    assert.ok(headings.startsWith(`\ufeff${expectedHeadings}`), headings);
    assert.deepEqual(lines, [expectedLine, ""]);
  });
}

test("an appointment's row has its local times, people, price and payment", async () => {
  const salon = await openSalon(server, { owner: { locale: "fr" } });
  const cashBook = cashBookOf(server, salon);
  const client = await salon.owner.post(`${salon.path}/clients`, { name: "Inès", phone: "612345678" });
  const visit = await cashBook.completeVisit("10:00", { clientRecordId: client.id, date: "2027-06-08" });
  await cashBook.add({ appointmentId: visit.id, amount: "19.99" });

  const [, line] = (await downloadCsv(salon, "appointments")).split("\r\n");
  assert.equal(line, "2027-06-08;10:00;11:00;Terminé;Inès;Cut and finish;Lucía;25,00;19,99;'+34612345678;");
});

test("a team member who deleted their account is exported as Deleted user", async () => {
  const salon = await openSalon(server, { ...BRITISH, team: ["Lucía", "Marco"] });
  const marco = await joinTeam(server, salon, salon.team[1]);
  await salon.bookManually("10:00", { staffId: salon.team[1].id });
  await marco.delete("/me");

  const [row] = await downloadRows(salon, "appointments");
  assert.equal(row["Team member"], "Deleted user");
});

test("a voided entry is marked, and its amount is outside the Income column", async () => {
  const salon = await openSalon(server, BRITISH);
  const cashBook = cashBookOf(server, salon);
  await cashBook.void(await cashBook.add({ amount: "120" }), "Typed twice");

  const [row] = await downloadRows(salon, "cash");
  assert.deepEqual(
    [row.Type, row["Income (GBP)"], row["Voided amount (GBP)"], row["Reason for voiding"]],
    ["VOIDED income", "", "120.00", "Typed twice"],
  );
});

test("a client named =1+1 and a note with a line break stay text, on one row", async () => {
  const salon = await openSalon(server, { ...BRITISH, service: { name: "@Cut, dry" } });
  const client = await salon.owner.post(`${salon.path}/clients`, { name: "=1+1" });
  await salon.bookManually("10:00", { clientRecordId: client.id, note: '-10%\n"short"' });

  const rows = await downloadRows(salon, "appointments");
  assert.deepEqual(
    rows.map((row) => [row.Client, row.Services, row.Note]),
    [["'=1+1", "'@Cut, dry", `'-10%\n"short"`]],
  );
});

test("a description and a void reason that look like formulas stay text", async () => {
  const salon = await openSalon(server, BRITISH);
  const cashBook = cashBookOf(server, salon);
  await cashBook.void(await cashBook.add({ description: "=A1" }), "+5");

  const [row] = await downloadRows(salon, "cash");
  assert.deepEqual([row.Description, row["Reason for voiding"]], ["'=A1", "'+5"]);
});

test("an erased client is exported without a name or phone", async () => {
  const salon = await openSalon(server, BRITISH);
  const client = await salon.owner.post(`${salon.path}/clients`, { name: "Noa", phone: "+34612345678" });
  await cashBookOf(server, salon).completeVisit("10:00", { clientRecordId: client.id, date: "2027-06-08" });
  await salon.owner.delete(`/clients/${client.id}`);

  const [row] = await downloadRows(salon, "appointments");
  assert.deepEqual([row.Client, row.Phone], ["Deleted user", ""]);
});

test("the range runs from local midnight to local midnight", async () => {
  const salon = await openSalon(server, { ...BRITISH, service: { durationMin: 5 } });
  await salon.bookManually("23:55", { date: "2027-06-07" });
  await salon.bookManually("00:00", { date: "2027-06-08" });
  await salon.bookManually("23:55", { date: "2027-06-08" });
  await salon.bookManually("00:00", { date: "2027-06-09" });

  const rows = await downloadRows(salon, "appointments", ONE_DAY);
  assert.deepEqual(
    rows.map((row) => `${row.Date} ${row.Start}`),
    ["2027-06-08 00:00", "2027-06-08 23:55"],
  );
});

test("appointments with the same start are exported once each across batches", async () => {
  const salon = await openSalon(server, BRITISH);
  const { id } = await salon.bookManually("10:00");
  const columns =
    "business_id, client_record_id, staff_id, lines, price, starts_at, ends_at, blocked_until, created_at";
  await server.db.query(
    `INSERT INTO appointments (${columns}, status, note)
    SELECT ${columns}, 'cancelled', 'Copy ' || n FROM appointments, generate_series(1, 1200) n WHERE id = $1`,
    [id],
  );

  const notes = (await downloadRows(salon, "appointments")).map((row) => row.Note);
  assert.deepEqual([notes.length, new Set(notes).size], [1201, 1201]);
});

test("cash entries are exported once each across batches", async () => {
  const salon = await openSalon(server, BRITISH);
  const cashBook = cashBookOf(server, salon);
  await cashBook.add({ description: "Today" });
  await cashBook.add({ description: "Backdated", forDay: "2027-06-08" });
  const columns = "business_id, day_key, type, amount, method, created_at";
  await server.db.query(
    `INSERT INTO cash_entries (${columns}, description)
    SELECT ${columns}, description || n FROM cash_entries, generate_series(1, 600) n WHERE business_id = $1`,
    [salon.business.id],
  );

  const descriptions = (await downloadRows(salon, "cash")).map((row) => row.Description);
  assert.deepEqual([descriptions.length, new Set(descriptions).size], [1202, 1202]);
});

test("a range that ends before it starts is refused", async () => {
  const { owner, path } = await openSalon(server);
  const { body } = await owner.attempt.get(`${path}/cash.csv?from=2027-06-02&to=2027-06-01`);
  assert.deepEqual(body.error.fields, { to: "ends_before_start" });
});
