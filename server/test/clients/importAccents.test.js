import assert from "node:assert/strict";
import { test } from "node:test";

import fc from "fast-check";

import { readList } from "../../src/clients/import/readList.js";

const FIRST_NAMES = "Inès José María Chloé Noël Begoña François Anaïs Jérôme Ángel Óscar Élodie Raúl Ana Luis".split(
  " ",
);
const SURNAMES = "Lefèvre Muñoz García Pérez Núñez Müller Gonçalves Peña Côté Sá Ruiz Martin".split(" ");

const someName = fc
  .tuple(fc.constantFrom(...FIRST_NAMES), fc.constantFrom(...SURNAMES))
  .map((parts) => parts.join(" "));
const forAnyList = (check) =>
  fc.assert(fc.asyncProperty(fc.uniqueArray(someName, { minLength: 1 }), check), { seed: 1252, numRuns: 200 });

const fileOf = (names, encoding) => Buffer.from(["Name", ...names].join("\r\n"), encoding);
const namesIn = async (bytes, encoding) =>
  JSON.parse((await readList({ bytes, country: "ES", encoding })).clientsJson).map(({ name }) => name);

test("any list in UTF-8 is read as written", () =>
  forAnyList(async (names) => assert.deepEqual(await namesIn(fileOf(names)), names)));

test("any list in Windows-1252 is read as written, or refused until the owner says where it is from", () =>
  forAnyList(async (names) => {
    const bytes = fileOf(names, "latin1");
    const read = await namesIn(bytes).catch(({ code }) => {
      assert.equal(code, "garbled_text");
      return namesIn(bytes, "windows-1252");
    });
    assert.deepEqual(read, names);
  }));

test("names in other alphabets are not taken for garbled ones", async () => {
  const names = ["Олена Коваль", "Olga Иванова", "Γιώργος Παππάς", "王芳", "محمد علي", "Žofia Šťastná", "JOÃO Nguyễn"];
  assert.deepEqual(await namesIn(fileOf(names)), names);
});

test("a list from Excel for Mac is refused by row, and read once the owner says so", async () => {
  const bytes = fileOf(["Ana Ruiz", "Jos\x8e Mu\x96oz"], "latin1");
  await assert.rejects(namesIn(bytes), { code: "garbled_text", fields: { file: "see_row:3" } });
  assert.deepEqual(await namesIn(bytes, "macintosh"), ["Ana Ruiz", "José Muñoz"]);
});

test("a name that was damaged before the file was saved gets a warning", async () => {
  const { warnings } = await readList({ bytes: fileOf(["InÃ¨s Roux", "Ana Mu?oz"]), country: "ES" });
  assert.deepEqual(warnings, [
    { row: 2, code: "odd_name", value: "InÃ¨s Roux" },
    { row: 3, code: "odd_name", value: "Ana Mu?oz" },
  ]);
});

test("a Windows list that the owner says is from a Mac gets warnings", async () => {
  const bytes = fileOf(["José Ruiz", "Ana Muñoz", "Luis Fernández", "Raúl Gil", "Ana Gil"], "latin1");
  const { warnings } = await readList({ bytes, country: "ES", encoding: "macintosh" });
  assert.deepEqual(
    warnings.map(({ row }) => row),
    [2, 3, 4, 5],
  );
});

test("a Windows-1252 list that the decoder throws on is refused as garbled_text", async () => {
  await assert.rejects(namesIn(fileOf(["Ra\xfal Ib\xe1\xf1ez", "Mar\xeda Leb\x9cuf"], "latin1")), {
    code: "garbled_text",
  });
});

test("Mac accents that decode to ordinary Windows characters get warnings", async () => {
  const bytes = fileOf(["Ana Garc\x92a", "Ra\x9cl Gil", "Luis L\x97pez"], "latin1");
  const { warnings } = await readList({ bytes, country: "ES", encoding: "windows-1252" });
  assert.deepEqual(
    warnings.map(({ row }) => row),
    [2, 3, 4],
  );
});

test("a Windows-1252 name in capitals that the decoder reads as Cyrillic is refused", async () => {
  const bytes = Buffer.from("Name;Phone;Notes\r\nÍÑIGO MARTIN;612345678;", "latin1");
  await assert.rejects(namesIn(bytes), { code: "garbled_text" });
});

// The decoder's output for Spanish lists in Windows-1252, stored as UTF-8 so that it reaches the validation unchanged.
const MISREAD_TEXTS = {
  "a name read as Shift JIS": "Nombre\nMARﾍA NﾚﾑEZ",
  "a heading read as Cyrillic": "Nombre;Telйfono\nAna Ruiz;612345678",
  "a heading read as Shift JIS": "Nombre;Tel馭ono\nAna Ruiz;612345678",
};

for (const [description, text] of Object.entries(MISREAD_TEXTS)) {
  test(`${description} is refused`, () => assert.rejects(namesIn(Buffer.from(text)), { code: "garbled_text" }));
}

test("a Mac accent at the start of a surname gets a warning", async () => {
  const { warnings } = await readList({ bytes: fileOf(["Ana \xe7lvarez"], "latin1"), country: "ES" });

  assert.equal(warnings.length, 1);
});
