import { heldSpanOf } from "@citrine/core/agenda";
import { spansOverlap } from "@citrine/core/hours";
import { DAY, dayNumberOf, instantAt, MINUTES_PER_DAY, spanOfDates } from "@citrine/core/time";

import { columnOf, findFirstActivity, USUAL_OPENING } from "../Agenda/dayPlan";

// All seven columns share one ruler. Counting back from noon keeps the daytime of a 23- or 25-hour day aligned with it.
const getOrigin = (timezone, date) => instantAt(timezone, dayNumberOf(date), MINUTES_PER_DAY / 2) - DAY / 2;

/** Lays out one member's `calendar` over `dates`: the `days`, the `rulerSpan`, and `opensAt` within that span. */
export const planWeek = (calendar, timezone, dates) => {
  const days = dates.map((date) => {
    const span = spanOfDates(timezone, date);
    const appointments = calendar.appointments.filter((appointment) => spansOverlap(heldSpanOf(appointment), span));
    const dayCalendar = { ...calendar, appointments };
    return {
      ...columnOf(dayCalendar, timezone, span),
      date,
      origin: getOrigin(timezone, date),
      firstActivity: findFirstActivity([dayCalendar], timezone, span),
    };
  });

  const rulerSpan = days.map(({ span }) => span).find(([from, to]) => to - from === DAY);
  const offsets = days.filter((day) => day.firstActivity).map((day) => day.firstActivity - day.origin);
  return { days, rulerSpan, opensAt: rulerSpan[0] + (offsets.length > 0 ? Math.min(...offsets) : USUAL_OPENING) };
};
