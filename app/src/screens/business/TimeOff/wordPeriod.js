import { dateIn, spanOfDates, toMs } from "@citrine/core/time";

import { preventLineBreaks } from "../../../utils/preventLineBreaks";

/** "Tue 15 Jun", "Tue 15 Jun, 09:00 to 13:00" or "Mon 2 Aug – Sun 15 Aug". */
export const wordPeriod = (format, period, { timezone, today }) => {
  const [first, last] = [period.start, toMs(period.end) - 1].map((instant) => dateIn(timezone, instant));
  const [dayStart, dayEnd] = spanOfDates(timezone, first, last);
  const isWholeDays = toMs(period.start) === dayStart && toMs(period.end) === dayEnd;
  const days = [...new Set([first, last])].map((date) => format.dateFrom(today, date));

  if (isWholeDays) return days.join(" – ");
  if (first === last) return `${days[0]}, ${preventLineBreaks(format.timeRange(period, timezone))}`;
  return [period.start, period.end].map((instant) => format.moment(instant, timezone)).join(" – ");
};
