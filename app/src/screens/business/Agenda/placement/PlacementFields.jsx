import { dateIn, dayNumberOf, instantAt, MINUTE, minuteOfTime, minutesBetween, toIso } from "@citrine/core/time";
import { useController } from "react-hook-form";

import { Chip, ChipRow, DateField, Field, Row, TimeField, ZoneNote } from "../../../../components";
import { useI18n, useIsTablet, useToday } from "../../../../hooks";
import { joinDetails } from "../../../../utils/joinDetails";
import MemberField from "./MemberField";

/** Who takes a visit, and when: the fields of a `usePlacement`. */
const PlacementFields = ({ form, placement, serviceIds }) => {
  const { t, format } = useI18n();
  const { timezone, date, start, durationMin, freeStarts } = placement;
  const today = useToday(timezone);
  const isTablet = useIsTablet();
  const starting = useController({ control: form.control, name: "start" });
  const lasting = useController({ control: form.control, name: "durationMin" });

  const startTime = format.time(start, timezone);
  const end = durationMin && start + durationMin * MINUTE;
  const at = (time, day = dayNumberOf(date)) => instantAt(timezone, day, minuteOfTime(time));
  const startAt = (instant) => starting.field.onChange(toIso(instant));
  const endAt = (time) =>
    lasting.field.onChange(minutesBetween(start, at(time) > start ? at(time) : at(time, dayNumberOf(date) + 1)));

  const freeTimeChips = freeStarts?.map((freeStart) => (
    <Chip
      key={freeStart}
      title={format.time(freeStart, timezone)}
      selected={freeStart === start}
      onPress={() => startAt(freeStart)}
    />
  ));

  return (
    <>
      <MemberField form={form} placement={placement} serviceIds={serviceIds} />
      <DateField
        label={t("placement.date")}
        value={date}
        today={today}
        onChange={(picked) => startAt(at(startTime, dayNumberOf(picked)))}
      />
      <Row>
        <TimeField
          fill
          label={t("placement.start")}
          value={startTime}
          error={starting.fieldState.error?.message}
          onChange={(time) => startAt(at(time))}
        />
        <TimeField
          fill
          label={t("placement.end")}
          value={end && format.time(end, timezone)}
          placeholder="–"
          disabled={!end}
          hint={
            end && joinDetails(format.duration(durationMin), dateIn(timezone, end) > date && t("placement.nextDay"))
          }
          error={lasting.fieldState.error?.message}
          onChange={endAt}
        />
      </Row>
      <ZoneNote timezone={timezone} />
      {freeStarts ? (
        <Field label={t("placement.freeTimes")} hint={freeStarts.length === 0 && t("placement.noFreeTimes")}>
          {isTablet ? <Row wrap>{freeTimeChips}</Row> : <ChipRow>{freeTimeChips}</ChipRow>}
        </Field>
      ) : null}
    </>
  );
};

export default PlacementFields;
