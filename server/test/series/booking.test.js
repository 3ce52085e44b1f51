import assert from "node:assert/strict";
import { test } from "node:test";

import { signUp } from "@citrine/dev/kit/people.js";
import { openSalon, TUESDAY } from "@citrine/dev/kit/salon.js";
import { bookSeries, buildSeriesRequest } from "@citrine/dev/kit/series.js";
import { takeDayOff } from "@citrine/dev/kit/team.js";

import { outcome, outcomesOf } from "../support/outcome.js";
import { serverForTests } from "../support/server.js";

const server = await serverForTests();

const getStarts = (appointments) => appointments.map(({ start }) => start);

const attemptSeries = (salon, time, details, headers) =>
  salon.owner.attempt.post(`${salon.path}/series`, buildSeriesRequest(salon, time, details), headers);

const previewConflicts = async (salon, time, details) => {
  const query = new URLSearchParams(buildSeriesRequest(salon, time, details));
  return (await salon.owner.get(`${salon.path}/series/preview?${query}`)).items.map(({ conflict }) => conflict);
};

const countAppointments = async ({ business }) =>
  (await server.db.query("SELECT FROM appointments WHERE business_id = $1", [business.id])).rowCount;

test("each visit of a series gives its interval and how many follow it", async () => {
  const salon = await openSalon(server);

  const visits = await bookSeries(salon, "10:00", { intervalWeeks: 3 });

  assert.deepEqual(
    visits.map(({ start, series }) => [start, series.intervalWeeks, series.followingCount]),
    [
      [salon.at("10:00", TUESDAY), 3, 2],
      [salon.at("10:00", "2027-07-06"), 3, 1],
      [salon.at("10:00", "2027-07-27"), 3, 0],
    ],
  );
});

test("a series keeps its local time across both clock changes", async () => {
  const details = { date: "2027-10-26", intervalWeeks: 8, visitCount: 4 };

  assert.deepEqual(getStarts(await bookSeries(await openSalon(server), "10:00", details)), [
    "2027-10-26T08:00:00.000Z",
    "2027-12-21T09:00:00.000Z",
    "2028-02-15T09:00:00.000Z",
    "2028-04-11T08:00:00.000Z",
  ]);
});

test("a local time that the clocks skip moves forward on that date only", async () => {
  assert.deepEqual(getStarts(await bookSeries(await openSalon(server), "02:30", { date: "2028-03-19" })), [
    "2028-03-19T01:30:00.000Z",
    "2028-03-26T01:30:00.000Z",
    "2028-04-02T00:30:00.000Z",
  ]);
});

test("the longest series has 26 visits, 8 weeks apart", async () => {
  const salon = await openSalon(server);

  const visits = await bookSeries(salon, "10:00", { intervalWeeks: 8, visitCount: 26 });

  assert.deepEqual([visits.length, visits.at(-1).start], [26, salon.at("10:00", "2031-04-15")]);
});

for (const [details, expectedFields] of [
  [{ visitCount: 27 }, { visitCount: "too_big:26" }],
  [{ visitCount: 1 }, { visitCount: "too_small:2" }],
  [{ intervalWeeks: 9 }, { intervalWeeks: "too_big:8" }],
  [{ intervalWeeks: 0 }, { intervalWeeks: "too_small:1" }],
  [{ skipDates: ["2027-06-22", "2027-06-29"] }, { skipDates: "invalid" }],
]) {
  test(`a series with ${JSON.stringify(details)} is refused`, async () => {
    const { body } = await attemptSeries(await openSalon(server), "10:00", details);
    assert.deepEqual(body.error.fields, expectedFields);
  });
}

test("the preview lists overlaps and time off by date", async () => {
  const salon = await openSalon(server);
  await salon.bookManually("10:30", { date: "2027-06-22" });
  await takeDayOff(salon, null, "2027-07-06");

  assert.deepEqual(await previewConflicts(salon, "10:00", { visitCount: 4 }), ["overlap", null, "time_off"]);
});

test("the preview counts clean-up time as an overlap", async () => {
  const salon = await openSalon(server, { service: { bufferMin: 10 } });
  await salon.bookManually("10:05", { date: "2027-06-22" });

  assert.deepEqual(await previewConflicts(salon, "09:00"), ["overlap", null]);
});

test("the preview warns of repeats that are past or outside working hours", async () => {
  const conflicts = await previewConflicts(await openSalon(server), "11:30", { date: "2027-06-01" });
  assert.deepEqual(conflicts, ["past", "outside_hours"]);
});

test("one overlap saves nothing of the series", async () => {
  const salon = await openSalon(server);
  await salon.bookManually("10:30", { date: "2027-06-29" });

  assert.equal(outcome(await attemptSeries(salon, "10:00")), "409 slot_taken");
  assert.equal(await countAppointments(salon), 1);
});

test("skipping the overlapping date saves the rest", async () => {
  const salon = await openSalon(server);
  await salon.bookManually("10:30", { date: "2027-06-22" });

  const visits = await bookSeries(salon, "10:00", { skipDates: ["2027-06-22"] });

  assert.deepEqual(getStarts(visits), [salon.at("10:00"), salon.at("10:00", "2027-06-29")]);
});

test("of simultaneous series for the same times, exactly one is saved", async () => {
  const salon = await openSalon(server);

  assert.deepEqual(await outcomesOf(6, () => attemptSeries(salon, "10:00")), { 201: 1, "409 slot_taken": 5 });
  assert.equal(await countAppointments(salon), 3);
});

test("a series that races a client's booking is saved whole or not at all", async () => {
  const [salon, client] = [await openSalon(server), await signUp(server)];

  const replies = await Promise.all([
    attemptSeries(salon, "10:00"),
    salon.book(client.attempt, "10:00", { date: "2027-06-29" }),
  ]);

  assert.deepEqual(replies.map(outcome).sort(), ["201", "409 slot_taken"]);
  assert.equal(await countAppointments(salon), replies[0].status === 201 ? 3 : 1);
});

test("requests with one idempotency key save one series", async () => {
  const salon = await openSalon(server);

  const outcomes = await outcomesOf(4, () => attemptSeries(salon, "10:00", {}, { "idempotency-key": "series-1" }));

  assert.deepEqual(outcomes, { 201: 4 });
  assert.equal(await countAppointments(salon), 3);
});
