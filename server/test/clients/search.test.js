import assert from "node:assert/strict";
import { test } from "node:test";

import { serverForTests } from "../support/server.js";
import { openSalonWithList } from "./support.js";

const server = await serverForTests();

const salon = await openSalonWithList(server);
await salon.add("Adriana Peña", { phone: "699 00 11 22" });
await salon.add("Ana Muñoz", { phone: "612 34 56 78", email: "ana_m@example.com" });
await salon.add("Ana Muñoz");
await salon.add("Inès Lecœur", { phone: "+33 7 98 76 54 32" });
await salon.add("Jean-Loïc D’Arcy");
await salon.add("Studio 54");
await (await openSalonWithList(server)).add("Ana of another salon", { phone: "612 34 56 78" });

const FINDS = {
  "Inès Lecœur": [
    "ines",
    "LECOEUR",
    " lecœur,  Inès ",
    "Ine\u0300s",
    "07 98 76",
    "+33 (0)7 98 76 54 32",
    "07.98.76.54.32",
  ],
  "Jean-Loïc D’Arcy": ["jean loic", "d'arcy", "darcy jean-lo", "d arcy"],
  "Ana Muñoz": ["612345678", "612 34", "+34 612-34-56-78", "0034612345678", "5678", "ana 612", "Ana_M@example"],
  "Studio 54": ["54 studio"],
};

for (const [name, searches] of Object.entries(FINDS)) {
  for (const q of searches) test(`"${q}" finds ${name}`, async () => assert.deepEqual(await salon.names(q), [name]));
}

test("symbols are looked for as they are", async () => {
  for (const q of ["%", "_", "a_a", "\\", "[a", "a*", "%@%"]) assert.deepEqual(await salon.names(q), [], q);
});

const namesOneByOne = async (q, cursor = "") => {
  const page = await salon.owner.get(`${salon.path}/clients?${new URLSearchParams({ q, cursor, limit: 1 })}`);
  return [page.items[0].name, ...(page.nextCursor ? await namesOneByOne(q, page.nextCursor) : [])];
};

test("names that start as typed come first, across pages too", async () => {
  assert.deepEqual(await namesOneByOne("ana"), ["Ana Muñoz", "Ana Muñoz", "Adriana Peña"]);
});

test("the whole list pages by name, and skips no namesake", async () => {
  const names = ["Adriana Peña", "Ana Muñoz", "Ana Muñoz", "Inès Lecœur", "Jean-Loïc D’Arcy", "Studio 54"];
  assert.deepEqual(await namesOneByOne(""), names);
});
