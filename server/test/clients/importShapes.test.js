import assert from "node:assert/strict";
import { test } from "node:test";

import { readList } from "../../src/clients/import/readList.js";
import { workbook } from "./files.js";

const read = async (file, country = "ES") => {
  const { clientsJson, warnings, skippedRows } = await readList({ bytes: Buffer.from(file), country });
  const clients = JSON.parse(clientsJson).map(({ name, phone, email, notes }) => [name, phone, email, notes]);
  return [...clients.map((fields) => fields.filter(Boolean).join(" | ")), ...warnings, ...skippedRows];
};

test("Fresha: a country code without its plus, and the telephone where there is no mobile", async () => {
  const file = `First Name,Last Name,Mobile Number,Telephone,Email,Note
Ana,Muñoz,34 612 34 56 78,34 910 00 00 00,Ana@Example.com,Tint 6.1
Hugo,Torres,,34 912 34 56 78,,
Chloé,Bernard,33 6 12 34 56 78,,,`;
  assert.deepEqual(await read(file), [
    "Ana Muñoz | +34612345678 | ana@example.com | Tint 6.1",
    "Hugo Torres | +34912345678",
    "Chloé Bernard | +33612345678",
  ]);
});

test("Square: an apostrophe before the phone", async () => {
  const file = "First Name,Last Name,Email Address,Phone Number,Memo\nLéa,Roux,lea@example.com,'+33612345678,Fringe";
  assert.deepEqual(await read(file), ["Léa Roux | +33612345678 | lea@example.com | Fringe"]);
});

test("Google Contacts: the first of two numbers, and a label is no phone", async () => {
  const contact = "E-mail 1 - Label,E-mail 1 - Value,Phone 1 - Label,Phone 1 - Value";
  const values = "* Home,ana@example.com ::: am@example.com,Mobile,612345678 ::: 912345678";
  const expected = ["Ana María Muñoz | +34612345678 | ana@example.com"];
  assert.deepEqual(
    await read(`First Name,Middle Name,Last Name,Nickname,${contact}\nAna,María,Muñoz,Ani,${values}`),
    expected,
  );
  assert.deepEqual(
    await read(`Name,Given Name,Additional Name,Family Name,${contact}\nAna M. Muñoz,Ana,María,Muñoz,${values}`),
    expected,
  );
});

test("French Excel: Nom is the surname beside Prénom, and the phone lost its 0", async () => {
  assert.deepEqual(await read("Nom;Prénom;Portable\nLefèvre;Inès;612345678", "FR"), ["Inès Lefèvre | +33612345678"]);
  assert.deepEqual(await read("Nom;N° de téléphone\nInès Lefèvre;06.12.34.56.78", "FR"), [
    "Inès Lefèvre | +33612345678",
  ]);
});

test("Spanish Excel: Nombre is the first name beside Apellidos, and a client number is no name", async () => {
  assert.deepEqual(await read("Nombre;Apellidos;Teléfono\nAna;Muñoz Gil;612345678"), ["Ana Muñoz Gil | +34612345678"]);
  assert.deepEqual(await read("Cliente;Nombre y apellidos;Tel. fijo;Tfno. móvil\n17;Ana Muñoz;912345678;612345678"), [
    "Ana Muñoz | +34612345678",
  ]);
});

test("a phone that the spreadsheet rounded is left out, with a warning that names the row", async () => {
  assert.deepEqual(await read("Nombre;Teléfono\n\nAna Muñoz;3,46123E+11"), [
    "Ana Muñoz",
    { row: 3, code: "rounded_phone", value: "3,46123E+11" },
  ]);
});

test("a phone is read however a spreadsheet wrote it, but a digit too many is not taken for a country", async () => {
  for (const phone of ['="612345678"', "612345678.0", "612,345,678", "612.345.678", "612345678 / 912345678"]) {
    assert.deepEqual(await read(`Name;Phone\nAna;${phone}`), ["Ana | +34612345678"], phone);
  }
  assert.deepEqual(await read("Name;Phone\nAna;6123456789"), [
    "Ana",
    { row: 2, code: "invalid_phone", value: "6123456789" },
  ]);
});

test("a label beside a phone is ignored", async () => {
  const file = "Name;Phone\nAna;612345678 (madre)\nEva;Tel. 612345679";
  assert.deepEqual(await read(file), ["Ana | +34612345678", "Eva | +34612345679"]);
});

test("abbreviated Spanish headings are matched", async () => {
  assert.deepEqual(await read("Cliente;Correo-e;Obs.\nAna;ana@example.com;Tinte"), ["Ana | ana@example.com | Tinte"]);
});

test("a quoted cell after a space keeps its separators and quotes", async () => {
  assert.deepEqual(await read('Name, Notes\nAna, "Tint, ""ash"", 6.1"'), ['Ana | Tint, "ash", 6.1']);
});

test("a list of names alone keeps their commas", async () => {
  assert.deepEqual(await read("Cliente\nMuñoz, Ana\nTorres, Hugo"), ["Muñoz, Ana", "Torres, Hugo"]);
});

test("a rule of dashes is no client, and a name that starts with Total is one", async () => {
  assert.deepEqual(await read("Name\n-----\nTotal Look"), ["Total Look", { row: 2, code: "no_name", value: "-----" }]);
});

const CLEAN = "Name,Phone,E-mail\nInès Lefèvre,612345678,ines@example.com\nHugo Torres,,\n";
const CLIENTS = ["Inès Lefèvre | +34612345678 | ines@example.com", "Hugo Torres"];
const WITH_SEMICOLONS = CLEAN.replaceAll(",", ";");

const WAYS = {
  "a byte-order mark": `\ufeff${CLEAN}`,
  "a sep= line": `sep=;\n${WITH_SEMICOLONS}`,
  "a title above the headings": `Clients, June 2027\nEstudio Alba, 910 000 000\n\n${WITH_SEMICOLONS}`,
  "empty rows": `${WITH_SEMICOLONS.replaceAll("\n", "\n\n")};;;`,
  "all of those": `\ufeffsep=;\r\nClients;;\r\n${WITH_SEMICOLONS};;;\r\n`,
  "its headings repeated, and a total": `${CLEAN}Name,Phone,E-mail\nTotal,2,`,
  "a total that sums the phone column": `${CLEAN}Total,612345678,`,
  tabs: CLEAN.replaceAll(",", "\t"),
  "spaces around its cells": CLEAN.replaceAll(",", " , "),
  "every cell quoted": CLEAN.replace(/[^,\n]+/g, '"$&"'),
  "spaces around its quoted cells": CLEAN.replace(/[^,\n]+/g, ' "$&" '),
  "headings in capitals": CLEAN.replace(/.*/, (headings) => headings.toUpperCase()),
  "Windows line ends": CLEAN.replaceAll("\n", "\r\n"),
  "old Mac line ends": CLEAN.replaceAll("\n", "\r"),
  "accents apart from their letters": CLEAN.normalize("NFD"),
  "Windows-1252 bytes": Buffer.from(CLEAN, "latin1"),
  "UTF-16 bytes": Buffer.from(`\ufeff${CLEAN}`, "utf16le"),
  "Excel's own format, behind a cover sheet": await workbook({
    Cover: [["Estudio Alba"], ["June 2027"]],
    Clients: [
      ["Clients"],
      [],
      ["Name", "Phone", "E-mail"],
      ["Inès Lefèvre", 612345678, "ines@example.com"],
      ["Hugo Torres"],
    ],
  }),
};

for (const [way, file] of Object.entries(WAYS)) {
  test(`a list saved with ${way} gives the same clients`, async () => assert.deepEqual(await read(file), CLIENTS));
}
