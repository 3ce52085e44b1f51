import { calendarsOf } from "@citrine/core/agenda";
import { capitalise } from "@citrine/core/format";
import { listWeekDates } from "@citrine/core/time";
import { useMemo } from "react";

import { useI18n, useNow, useToday, useWorkplace } from "../../../hooks";
import { sizes } from "../../../theme";
import TimeGrid from "../Agenda/grid/TimeGrid";
import { useGridActions } from "../Agenda/useGridActions";
import DayHeading from "./DayHeading";
import { planWeek } from "./weekPlan";

const EMPTY_CALENDAR = { weeklyHours: [], timeOff: [], appointments: [] };

/** One member's week, with a column for each day. `week` is undefined while it loads. */
const WeekGrid = ({ week, date }) => {
  const { format } = useI18n();
  const { isOwner, timezone } = useWorkplace();
  const now = useNow();
  const today = useToday(timezone);
  const actions = useGridActions();

  const { columns, rulerSpan, opensAt } = useMemo(() => {
    const member = week ? calendarsOf(week)[0] : EMPTY_CALENDAR;
    const { days, ...plan } = planWeek(member, timezone, listWeekDates(date));
    const bookable = isOwner && Boolean(week) && !member.removed;
    return {
      ...plan,
      columns: days.map((day) => ({
        ...day,
        // Working hours are unknown until `week` loads, so no time is shaded as closed.
        closed: week ? day.closed : [],
        key: day.date,
        title: capitalise(format.day(day.date)),
        bookable,
        member,
      })),
    };
  }, [week, date, format, isOwner, timezone]);

  return (
    <TimeGrid
      span={rulerSpan}
      timezone={timezone}
      now={now}
      columns={columns}
      minColumnWidth={sizes.touch}
      opensAt={opensAt}
      opensAtColumn={columns.findIndex((column) => column.date === date)}
      loading={!week}
      renderHeading={(column) => <DayHeading date={column.date} isToday={column.date === today} />}
      {...actions}
    />
  );
};

export default WeekGrid;
