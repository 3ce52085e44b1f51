import { useController } from "react-hook-form";

import { DateField, Grid, Row, Tile, TimeField } from "../../../components";
import { useI18n } from "../../../hooks";

// The fields make one period, whose fault shows under its end, so a change to any of them clears it.
const useField = ({ control, clearErrors }, name) => {
  const { field, fieldState } = useController({ control, name });
  const onChange = (value) => {
    clearErrors("end");
    field.onChange(value);
  };
  return { value: field.value, onChange, error: fieldState.error?.message };
};

const WhenFields = ({ form, today }) => {
  const { t } = useI18n();
  const wholeDays = useField(form, "wholeDays");
  const firstDate = useField(form, "firstDate");
  const lastDate = useField(form, "lastDate");
  const start = useField(form, "start");
  const end = useField(form, "end");

  // A single day stays a single day, and the last never comes before the first.
  const moveFirstDate = (date) => {
    if (lastDate.value === firstDate.value || lastDate.value < date) lastDate.onChange(date);
    firstDate.onChange(date);
  };

  return (
    <>
      <Grid columns={2}>
        <Tile
          icon="calendar-outline"
          title={t("timeOff.wholeDays")}
          selected={wholeDays.value}
          onPress={() => wholeDays.onChange(true)}
        />
        <Tile
          icon="time-outline"
          title={t("timeOff.partOfDay")}
          selected={!wholeDays.value}
          onPress={() => wholeDays.onChange(false)}
        />
      </Grid>
      <DateField
        label={t(wholeDays.value ? "timeOff.firstDay" : "timeOff.day")}
        today={today}
        first={today}
        {...firstDate}
        onChange={moveFirstDate}
      />
      {wholeDays.value ? (
        <DateField label={t("timeOff.lastDay")} today={today} first={firstDate.value} {...lastDate} error={end.error} />
      ) : (
        <Row>
          <TimeField fill label={t("hours.from")} {...start} />
          <TimeField fill label={t("hours.until")} {...end} />
        </Row>
      )}
    </>
  );
};

export default WhenFields;
