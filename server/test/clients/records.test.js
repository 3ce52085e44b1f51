import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";

import { serverForTests } from "../support/server.js";
import { openSalonWithList } from "./support.js";

const server = await serverForTests();

test("a phone is read as it is dialled in the business's country", async () => {
  const spain = await openSalonWithList(server);
  const france = await openSalonWithList(server, { business: { country: "FR" } });
  assert.equal((await spain.add("Ana", { phone: "612 34 56 78" })).phone, "+34612345678");
  assert.equal((await spain.add("Ana", { phone: "0034612345678" })).phone, "+34612345678");
  assert.equal((await france.add("Anne", { phone: "06.12.34.56.78" })).phone, "+33612345678");
});

test("a parent and a child added with one phone are two records", async () => {
  const salon = await openSalonWithList(server);
  await salon.add("Marta Lozano", { phone: "612345678" });
  await salon.add("Teo Lozano", { phone: "612345678" });
  assert.deepEqual(await salon.names("612345678"), ["Marta Lozano", "Teo Lozano"]);
});

test("an account gets one record of its own, even where its address is listed, and walk-ins get none", async () => {
  const salon = await openSalonWithList(server);
  const client = await signUp(server);
  await salon.add("Teo Ruiz", { email: client.identifier });
  await Promise.all([salon.book(client, "09:00"), salon.book(client, "10:00"), salon.bookManually("11:00")]);
  assert.deepEqual(await salon.names(), ["Elena Ruiz", "Teo Ruiz"]);
});

test("a change touches only the fields given, and an empty one clears", async () => {
  const salon = await openSalonWithList(server);
  const before = await salon.add("Noa", { phone: "612345678", email: " Noa@Example.com ", notes: "Tint 6.1" });
  const after = await salon.owner.patch(`/clients/${before.id}`, { name: " Noa  García ", phone: "" });
  assert.deepEqual(after, { ...before, name: "Noa García", phone: null, email: "noa@example.com" });
  assert.deepEqual(await salon.names("garcia"), ["Noa García"]);
});

test("a faulty field is named, and nothing is saved", async () => {
  const salon = await openSalonWithList(server);
  const faults = async (body) => (await salon.owner.attempt.post(`${salon.path}/clients`, body)).body.error.fields;
  assert.deepEqual(await faults({ name: " " }), { name: "required" });
  assert.deepEqual(await faults({ name: "Noa", phone: "6123" }), { phone: "invalid_phone" });
  assert.deepEqual(await faults({ name: "Noa", email: "noa@" }), { email: "invalid_email" });
  assert.deepEqual(await faults({ name: "Noa", notes: "x".repeat(5001) }), { notes: "too_long:5000" });
  assert.deepEqual(await salon.names(), []);
});

test("null clears the notes, as it does the phone", async () => {
  const salon = await openSalonWithList(server);
  const { id } = await salon.add("Ana", { phone: "612345678", notes: "Tint 6.1" });
  const { phone, notes } = await salon.owner.patch(`/clients/${id}`, { phone: null, notes: null });
  assert.deepEqual([phone, notes], [null, ""]);
});
