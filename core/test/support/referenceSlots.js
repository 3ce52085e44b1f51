// The booking rules worked out a minute at a time with Intl, sharing nothing with core/src.

const MINUTE = 60_000;
const DAY = 1440 * MINUTE;

export const shiftDate = (date, days) => new Date(Date.parse(date) + days * DAY).toISOString().slice(0, 10);

const timelines = new Map();

/** Every minute from three days before a date to four after, with what the zone's clocks show: "2027-03-28 03:00". */
const timelineAround = (timeZone, date) => {
  const key = `${timeZone} ${date}`;
  if (!timelines.has(key)) {
    const clocks = new Intl.DateTimeFormat("sv-SE", { timeZone, dateStyle: "short", timeStyle: "short" });
    const instants = Array.from({ length: 8 * 1440 }, (_, index) => Date.parse(date) - 3 * DAY + index * MINUTE);
    timelines.set(
      key,
      instants.map((instant) => ({ instant, shown: clocks.format(instant) })),
    );
  }
  return timelines.get(key);
};

const wallMinutes = (shown) => Date.parse(`${shown.replace(" ", "T")}Z`) / MINUTE;

/** The first minute that shows a time. One that the clocks skip falls where it would have without the change. */
const indexOfTime = (timeline, wanted) => {
  const reached = timeline.findIndex(({ shown }) => shown >= wanted);
  if (timeline[reached].shown === wanted) return reached;
  return reached - 1 + wallMinutes(wanted) - wallMinutes(timeline[reached - 1].shown);
};

const isClear = (minutes, spans) =>
  minutes.every(({ instant }) => !spans.some(([start, end]) => start <= instant && instant < end));

/** The free starts for a search whose dates lie within a day of `around`. */
export const referenceStarts = (member, { timezone, from, to, durationMin, bufferMin, now }, around) => {
  const timeline = timelineAround(timezone, around);
  const lastBookable = shiftDate(new Date(now).toLocaleDateString("sv-SE", { timeZone: timezone }), 60);
  const starts = new Set();

  for (let date = shiftDate(from, -1); date <= to; date = shiftDate(date, 1)) {
    for (const { weekday, start, end } of member.weeklyHours) {
      if (weekday !== new Date(date).getUTCDay()) continue;
      const opens = indexOfTime(timeline, `${date} ${start}`);
      const closes = indexOfTime(timeline, `${end < start ? shiftDate(date, 1) : date} ${end}`);

      for (let index = opens; index + durationMin <= closes; index += 15) {
        const { instant, shown } = timeline[index];
        const startsOn = shown.slice(0, 10);
        if (instant < now || startsOn < from || startsOn > to || startsOn > lastBookable) continue;
        const visit = timeline.slice(index, index + durationMin);
        const withCleanUp = timeline.slice(index, index + durationMin + bufferMin);
        if (isClear(visit, member.timeOff) && isClear(withCleanUp, member.booked)) starts.add(instant);
      }
    }
  }
  return [...starts].sort((one, other) => one - other);
};
