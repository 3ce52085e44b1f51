import { capitalise } from "@citrine/core/format";

/** "June 2027" or "7 Jun – 13 Jun". A week that ends in another year than `today` includes the year. */
export const formatPeriod = (format, unit, { from, to }, today) => {
  if (unit === "month") return capitalise(format.month(from));
  const dates = `${format.shortDate(from)} – ${format.shortDate(to)}`;
  const year = to.slice(0, 4);
  return today.startsWith(year) ? dates : `${dates} ${year}`;
};
