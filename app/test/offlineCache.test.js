import { restoreOfflineCache } from "../src/store/offlineCache";
import { pickOfflineEntries } from "../src/store/offlineEntries";

const buildQuery = (overrides) => ({
  endpointName: "agenda",
  data: { items: [] },
  fulfilledTimeStamp: 0,
  ...overrides,
});
const pickArguments = (queries) => pickOfflineEntries({ ...queries }).map(({ arg }) => arg);

test("only Feed, Bookings and Agenda queries are stored", () => {
  const endpointNames = ["agenda", "bookings", "feed", "stories", "clients", "cashDay"];
  const queries = endpointNames.map((endpointName) => buildQuery({ endpointName, originalArgs: endpointName }));

  expect(pickArguments(queries)).toEqual(["agenda", "bookings", "feed", "stories"]);
});

test("data survives a connectivity error but not a refusal", () => {
  const queries = ["unreachable", "not_found"].map((code) => buildQuery({ error: { code }, originalArgs: code }));

  expect(pickArguments(queries)).toEqual(["unreachable"]);
});

test("the 20 most recently fetched entries are stored", () => {
  const indexes = Array.from({ length: 30 }, (_value, index) => index);
  const queries = indexes.map((index) => buildQuery({ originalArgs: index, fulfilledTimeStamp: index }));

  expect(pickArguments(queries)).toEqual(indexes.slice(10).reverse());
});

test("an infinite query is truncated to two pages", () => {
  const data = { pages: ["first", "second", "third"], pageParams: ["", "a", "b"] };

  const [entry] = pickOfflineEntries({ feed: buildQuery({ endpointName: "feed", data }) });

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
