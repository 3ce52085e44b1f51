import { capitalise } from "@citrine/core/format";
import { BOOKING_HORIZON_DAYS } from "@citrine/core/slots";
import { addDays } from "@citrine/core/time";
import { useRef } from "react";

import { Calendar, Chip, ChipRow } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

/** Chooses the date on which a business must be free. Tapping the chosen chip clears it. */
const DayChips = ({ value, today, onChange }) => {
  const { t, format } = useI18n();
  const { sheet } = useOverlays();
  const chipRowRef = useRef(null);
  const tomorrow = addDays(today, 1);
  const isLater = value > tomorrow;

  const pickDate = () =>
    sheet(t("discover.freeWhen"), (answer) => (
      <Calendar today={today} first={today} last={addDays(today, BOOKING_HORIZON_DAYS)} onPick={answer} />
    ));
  const toggle = (selected, choose) => ({
    role: "checkbox",
    selected,
    onPress: async () => onChange(selected ? undefined : await choose()),
  });

  // On a narrow phone, the last chip overflows the row once it shows a date.
  const revealPickedDate = () => {
    if (isLater) chipRowRef.current?.scrollToEnd();
  };

  return (
    <ChipRow ref={chipRowRef} onLayout={revealPickedDate} onContentSizeChange={revealPickedDate}>
      <Chip icon="time-outline" title={t("discover.freeToday")} {...toggle(value === today, () => today)} />
      <Chip title={capitalise(t("common.tomorrow"))} {...toggle(value === tomorrow, () => tomorrow)} />
      <Chip
        icon="calendar-outline"
        title={isLater ? capitalise(format.shortDay(value)) : t("discover.otherDay")}
        {...toggle(isLater, pickDate)}
      />
    </ChipRow>
  );
};

export default DayChips;
