import { DAY } from "@citrine/core/time";

const OFFLINE_ENDPOINT_NAMES = ["agenda", "bookings", "feed", "stories", "waitlist"];
const CONNECTIVITY_ERROR_CODES = ["unreachable", "unavailable"];

const MAX_ENTRY_COUNT = 20;
const MAX_PAGE_COUNT = 2;
// Android cannot read an AsyncStorage value over 2 MB, and a character can take 3 bytes.
const MAX_TOTAL_CHARACTERS = 650_000;

// After any other error, such as a 404 for a removed team member, the retained data must not be stored.
const isStorable = ({ endpointName, data, error }) =>
  OFFLINE_ENDPOINT_NAMES.includes(endpointName) &&
  data !== undefined &&
  (!error || CONNECTIVITY_ERROR_CODES.includes(error.code));

const truncatePages = (data) =>
  data.pages
    ? { pages: data.pages.slice(0, MAX_PAGE_COUNT), pageParams: data.pageParams.slice(0, MAX_PAGE_COUNT) }
    : data;

// Measured from noon UTC of an agenda's date. A list without a date is always current.
const getDistanceMs = ({ originalArgs }, now) =>
  originalArgs?.date ? Math.abs(Date.parse(originalArgs.date) + DAY / 2 - now) : 0;

/**
 * Picks the `{endpointName, arg, value}` entries to store from RTK Query's `queries` state, nearest to `now` first,
 * within MAX_ENTRY_COUNT and MAX_TOTAL_CHARACTERS.
 */
export const pickOfflineEntries = (queries, now) => {
  const candidates = Object.values(queries)
    .filter(isStorable)
    .sort((first, second) => getDistanceMs(first, now) - getDistanceMs(second, now))
    .slice(0, MAX_ENTRY_COUNT);

  const entries = [];
  let remainingCharacters = MAX_TOTAL_CHARACTERS;
  for (const { endpointName, originalArgs, data } of candidates) {
    const entry = { endpointName, arg: originalArgs, value: truncatePages(data) };
    const characterCount = JSON.stringify(entry).length;
    if (characterCount <= remainingCharacters) {
      entries.push(entry);
      remainingCharacters -= characterCount;
    }
  }
  return entries;
};
