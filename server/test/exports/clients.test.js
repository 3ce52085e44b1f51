import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { markLiteral, unmarkLiteral } from "../../src/exports/literalText.js";
import { openSalonWithList } from "../clients/support.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const exportOf = async ({ owner, path }) => String(await owner.get(`${path}/clients.csv`));

const CONVENTIONS = [
  ["es", "ES", "Nombre;Teléfono;", "Inès;'+34612345678;;;1;0;2027-06-01;25,50"],
  ["fr", "FR", "Nom;Téléphone;", "Inès;'+34612345678;;;1;0;2027-06-01;25,50"],
  ["es", "MX", "Nombre,Teléfono,", "Inès,'+34612345678,,,1,0,2027-06-01,25.50"],
  ["en", "GB", "Name,Phone,", "Inès,'+34612345678,,,1,0,2027-06-01,25.50"],
];

for (const [locale, country, headings, line] of CONVENTIONS) {
  test(`the file follows an owner in ${locale}-${country}, and the business's clocks`, async () => {
    const salon = await openSalonWithList(server, {
      owner: { locale },
      business: { country },
      service: { price: "25.50" },
    });
    const { id } = await salon.add("Inès", { phone: "+34612345678" });
    await salon.setStatus(await salon.bookManually("00:30", { clientRecordId: id, date: "2027-06-01" }), "completed");

    const [first, ...rest] = (await exportOf(salon)).split("\r\n");
    assert.ok(first.startsWith(`\ufeff${headings}`), first);
    assert.deepEqual(rest, [line, ""]);
  });
}

for (const locale of ["en", "es", "fr"]) {
  test(`users' text stays text, and importing the file in ${locale} restores it`, async () => {
    const salon = await openSalonWithList(server, { owner: { locale } });
    await salon.add("=1+1", { phone: "+33612345678", email: "sum@example.com", notes: 'One; "two",\nthree' });
    await salon.add("@noa", { notes: "-10%\n=A1" });
    await salon.add("'=Teo", { notes: "6/1" });

    const file = await exportOf(salon);
    assert.match(file, /\r\n'=1\+1[,;]/);
    assert.equal(file.trim().split("\r\n").length, 4);
    const elsewhere = await openSalonWithList(server);
    await elsewhere.upload(file);
    assert.deepEqual(await elsewhere.details(), await salon.details());
  });
}

test("no text can start a formula, and any text is restored", () => {
  const text = fc.string({ unit: fc.constantFrom(..."'=+-@\t\n1/a ") });
  const holds = (typed) => !/^[=+\-@\t]/.test(markLiteral(typed)) && unmarkLiteral(markLiteral(typed)) === typed;
  fc.assert(fc.property(text, holds), { seed: 1, numRuns: 2000 });
});

test("a long list comes whole, as a named download", async () => {
  const salon = await openSalonWithList(server);
  await salon.upload(["Name", ...Array.from({ length: 1201 }, (_unused, index) => `Ana ${index}`)].join("\n"));
  const { headers, body } = await salon.owner.attempt.get(`${salon.path}/clients.csv`);
  assert.equal(new Set(String(body).match(/Ana \d+/g)).size, 1201);
  assert.equal(headers.get("content-type"), "text/csv; charset=utf-8");
  assert.match(headers.get("content-disposition"), /^attachment; filename="?clients-2027-06-10\.csv/);
});
