import { weeklyHours } from "@citrine/core/schemas/team";
import { useImperativeHandle, useState } from "react";
import { useController } from "react-hook-form";

import { useI18n, useOverlays } from "../../../hooks";
import { hoursToOpenWith, intervalsOn, MONDAY_FIRST, withDays } from "../../../utils/week";
import Section from "../Section/Section";
import DayHours from "./DayHours";
import DayPicker from "./DayPicker";

// Checked on every change, so that a clash shows where it is made and not when the form is saved.
const withErrors = (week) => {
  const issues = weeklyHours.safeParse(week).error?.issues ?? [];
  return week.map((interval, index) => ({ ...interval, error: issues.find(({ path }) => path[0] === index)?.message }));
};

/** Edits `[{weekday, start, end}]`: the whole week at a glance, with one day unfolded. */
const WeeklyHoursField = ({ form, name, title }) => {
  const { t, format } = useI18n();
  const { sheet, toast } = useOverlays();
  const {
    field: { ref, value: week, onChange },
  } = useController({ control: form.control, name });
  const checkedWeek = withErrors(week);
  const workingDays = MONDAY_FIRST.filter((day) => intervalsOn(week, day).length > 0);
  const [unfoldedDay, unfold] = useState(workingDays[0]);
  const setDays = (days, intervals) => onChange(withDays(week, days, intervals));

  // A refused form focuses its faulty field. The faulty day may have scrolled out of sight, so it is named.
  const faulty = checkedWeek.find(({ error }) => error);
  useImperativeHandle(ref, () => ({
    focus: () => faulty && toast(t("hours.check", { day: format.weekdayName(faulty.weekday) }), "danger"),
  }));

  const toggle = (day) => {
    const opens = !workingDays.includes(day);
    setDays([day], opens ? hoursToOpenWith(week, day) : []);
    if (opens) unfold(day);
  };

  const copy = async (day) => {
    const others = (days) => days.filter((other) => other !== day);
    const days = await sheet(t("hours.copyFrom", { day: format.weekdayName(day) }), (answer) => (
      <DayPicker days={others(MONDAY_FIRST)} suggested={others(workingDays)} onPick={answer} />
    ));
    if (days) setDays(days, intervalsOn(week, day));
  };

  return (
    <Section title={title}>
      {MONDAY_FIRST.map((day) => (
        <DayHours
          key={day}
          day={day}
          intervals={intervalsOn(checkedWeek, day)}
          unfolded={day === unfoldedDay}
          onUnfold={() => unfold(day === unfoldedDay ? undefined : day)}
          onToggle={() => toggle(day)}
          onChange={(intervals) => setDays([day], intervals)}
          onCopy={() => copy(day)}
        />
      ))}
    </Section>
  );
};

export default WeeklyHoursField;
