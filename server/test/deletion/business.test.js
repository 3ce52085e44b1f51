import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon } from "@citrine/dev/kit/salon.js";
import { joinTeam, removeFromTeam } from "@citrine/dev/kit/team.js";

import { outcome } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";
import { findTablesContaining } from "./catalogue.js";

const server = await serverForTests();

/** A client's booking with a team member, beside a walk-in with the owner. */
const createBookings = async () => {
  const [salon, client] = await Promise.all([openSalon(server, { team: ["Lucía", "Marco"] }), signUp(server)]);
  const member = await joinTeam(server, salon, salon.team[1]);
  const { id } = await salon.book(client, "09:00", { staffId: salon.team[1].id });
  await salon.bookManually("10:00");
  return { salon, owner: salon.owner, member, client, appointmentPath: `/appointments/${id}` };
};

test("the preview counts the whole business for its owner, and only their own agenda for a member", async () => {
  const { salon, owner, member, client } = await createBookings();
  const workplace = { businessId: salon.business.id, name: "Estudio Alba" };
  assert.deepEqual(await Promise.all([owner, member, client].map((person) => person.get("/me/deletion-preview"))), [
    { upcomingCount: 0, workplaces: [{ ...workplace, isOwner: true, upcomingCount: 2, releasedMemberCount: 1 }] },
    { upcomingCount: 0, workplaces: [{ ...workplace, isOwner: false, upcomingCount: 1, releasedMemberCount: 0 }] },
    { upcomingCount: 1, workplaces: [] },
  ]);
});

test("a deleted member leaves the team, and their booking stays confirmed", async () => {
  const { salon, owner, member, client, appointmentPath } = await createBookings();
  await member.delete("/me");
  assert.equal((await owner.get(`${salon.path}/staff`)).items.length, 1);
  assert.equal((await client.get(appointmentPath)).status, "confirmed");
});

test("the owner is told to reassign a deleted member's bookings", async () => {
  const { owner, member, appointmentPath } = await createBookings();
  await member.delete("/me");
  const [{ kind, targetPath }] = (await owner.get("/notifications")).items;
  assert.deepEqual({ kind, targetPath }, { kind: "team_member_deleted", targetPath: appointmentPath });
});

test("a member's name also leaves the history of a team that had removed them", async () => {
  const { salon, owner, member, appointmentPath } = await createBookings();
  await removeFromTeam(server, salon, salon.team[1]);
  await member.delete("/me");
  assert.equal((await owner.get(appointmentPath)).staffName, "");
});

test("an owner's deletion cancels future appointments", async () => {
  const { owner, client, appointmentPath } = await createBookings();
  await owner.delete("/me");
  const { status, cancelledBy } = await client.get(appointmentPath);
  assert.deepEqual({ status, cancelledBy }, { status: "cancelled", cancelledBy: "business" });
});

test("the client of a cancelled appointment gets a notice and an e-mail", async () => {
  const { owner, client } = await createBookings();
  await owner.delete("/me");
  await server.settle();

  const expectedBody = "Estudio Alba has left Citrine, so Cut and finish on Tuesday 15 June at 09:00 is cancelled.";
  const [{ type, sound, body }] = (await client.get("/notifications")).items;
  assert.deepEqual({ type, sound, body }, { type: "booking_change", sound: "appointment", body: expectedBody });
  assert.ok(server.outbox.sentTo(client.identifier)[0].text.includes(expectedBody));
});

test("a client still reads a completed visit, with the business's name and no way to reach it", async () => {
  const { owner, client, appointmentPath } = await createBookings();
  await owner.post(`${appointmentPath}/status`, { status: "completed" });
  await owner.delete("/me");

  const [{ status, business }] = (await client.get("/appointments?when=past")).items;
  const { name, address, phone, point, bookable } = business;
  assert.deepEqual(
    { status, name, address, phone, point, bookable },
    { status: "completed", name: "Estudio Alba", address: "", phone: "", point: null, bookable: false },
  );
});

test("a business that is named after its owner loses its name", async () => {
  const { salon, owner, client } = await createBookings();
  await owner.patch("/me", { displayName: "Zuriñe Quixano" });
  await owner.patch(salon.path, { name: "QUIXANO’s Nails" });
  await owner.delete("/me");

  assert.deepEqual(await findTablesContaining(server, ["QUIXANO", "quixano"]), []);
  assert.match((await client.get("/notifications")).items[0].body, /^The business has left Citrine/);
});

test("the calendar file of an appointment at an erased business says that it is cancelled", async () => {
  const { owner, client, appointmentPath } = await createBookings();
  await owner.delete("/me");
  assert.match(String(await client.get(`${appointmentPath}/calendar.ics`)), /STATUS:CANCELLED/);
});

test("an erased business cannot be read, followed or booked", async () => {
  const { salon, owner, client } = await createBookings();
  await owner.delete("/me");
  const responses = await Promise.all([
    client.attempt.get(salon.path),
    client.attempt.put(`${salon.path}/follow`),
    client.attempt.post("/appointments", salon.request("11:00")),
  ]);
  assert.deepEqual(responses.map(outcome), Array(3).fill("404 not_found"));
});

test("the team is released and keeps its accounts", async () => {
  const { owner, member } = await createBookings();
  await owner.delete("/me");
  const { displayName, workplaces } = await member.get("/me");
  assert.deepEqual({ displayName, workplaces }, { displayName: "Marco", workplaces: [] });
});

test("another business with the same client is left as it was", async () => {
  const [{ owner, client }, otherSalon] = await Promise.all([createBookings(), openSalon(server)]);
  await otherSalon.book(client, "11:00", { note: "Fringe only" });
  const expectedData = await otherSalon.owner.get("/me/export");
  await owner.delete("/me");
  assert.deepEqual(await otherSalon.owner.get("/me/export"), expectedData);
});
