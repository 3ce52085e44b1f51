import { calendarsOf, clashWith, openStarts, standingFor, startOfStep } from "@citrine/core/agenda";
import { AGENDA_STEP_MIN } from "@citrine/core/appointments";
import { dateIn, spanOfDates, toMs } from "@citrine/core/time";
import { useWatch } from "react-hook-form";

import { useAgendaQuery } from "../../../../api/agenda";
import { useNow } from "../../../../hooks";

/**
 * Holds a form's `staffId`, `start` and `durationMin` against that day's agenda. `usual` is the visit's length unless
 * the form has its own, and is missing until there is a service.
 */
export const usePlacement = (form, { businessId, timezone, team, usual, movingId }) => {
  const now = useNow();
  const [staffId, start, ownMinutes] = useWatch({ control: form.control, name: ["staffId", "start", "durationMin"] });
  const date = dateIn(timezone, start);
  const agenda = useAgendaQuery({ businessId, date }).currentData;

  const durationMin = ownMinutes ?? usual?.durationMin;
  const visit = { start: toMs(start), durationMin: durationMin ?? AGENDA_STEP_MIN, bufferMin: usual?.bufferMin ?? 0 };
  const calendars = agenda ? calendarsOf(agenda, movingId) : [];
  const standings = Object.fromEntries(calendars.map((each) => [each.id, standingFor(each, timezone, visit)]));
  const calendar = calendars.find(({ id }) => id === staffId);
  const [from, to] = spanOfDates(timezone, date);

  return {
    timezone,
    team,
    member: team.find(({ id }) => id === staffId),
    date,
    start: visit.start,
    durationMin,
    standings,
    clash: calendar && clashWith(calendar, visit),
    freeStarts: calendar && openStarts(calendar, timezone, [Math.max(from, startOfStep(now)), to], visit),
  };
};
