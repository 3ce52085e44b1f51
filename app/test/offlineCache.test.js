import { addDays } from "@citrine/core/time";

import { restoreOfflineCache } from "../src/store/offlineCache";
import { pickOfflineEntries } from "../src/store/offlineEntries";

const NOW = Date.parse("2027-06-10T08:00:00Z");

const buildQuery = (overrides) => ({
  endpointName: "agenda",
  data: { items: [] },
  ...overrides,
});
const pickArguments = (queries) => pickOfflineEntries({ ...queries }, NOW).map(({ arg }) => arg);

test("only Feed, Bookings and Agenda queries are stored", () => {
  const endpointNames = ["agenda", "bookings", "feed", "stories", "clients", "cashDay"];
  const queries = endpointNames.map((endpointName) => buildQuery({ endpointName, originalArgs: endpointName }));

  expect(pickArguments(queries)).toEqual(["agenda", "bookings", "feed", "stories"]);
});

test("data survives a connectivity error but not a refusal", () => {
  const queries = ["unreachable", "not_found"].map((code) => buildQuery({ error: { code }, originalArgs: code }));

  expect(pickArguments(queries)).toEqual(["unreachable"]);
});

test("after browsing a month of the agenda, the 20 days nearest to today are stored", () => {
  const dates = Array.from({ length: 30 }, (_value, index) => addDays("2027-06-10", index));
  const queries = dates.map((date) => buildQuery({ originalArgs: { date } })).reverse();

  expect(pickArguments(queries).map(({ date }) => date)).toEqual(dates.slice(0, 20));
});

test("an infinite query is truncated to two pages", () => {
  const data = { pages: ["first", "second", "third"], pageParams: ["", "a", "b"] };

  const [entry] = pickOfflineEntries({ feed: buildQuery({ endpointName: "feed", data }) }, NOW);

  expect(entry.value).toEqual({ pages: ["first", "second"], pageParams: ["", "a"] });
});

test("an entry that exceeds the size limit is skipped, and smaller ones are still stored", () => {
  const oversized = buildQuery({ originalArgs: "oversized", data: { items: ["x".repeat(700_000)] } });

  expect(pickArguments([oversized, buildQuery({ originalArgs: "small" })])).toEqual(["small"]);
});

test("the cache of another account is not restored", async () => {
  const store = { dispatch: jest.fn() };
  const storage = { read: async () => ({ userId: "user-1", entries: [] }) };

  await restoreOfflineCache(store, storage, "user-2");

  expect(store.dispatch).not.toHaveBeenCalled();
});
