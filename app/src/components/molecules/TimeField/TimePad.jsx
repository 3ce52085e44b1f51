import { AGENDA_STEP_MIN } from "@citrine/core/appointments";
import { minuteOfTime, timeOfMinute } from "@citrine/core/time";
import { useState } from "react";

import { useI18n } from "../../../hooks";
import Button from "../../atoms/Button/Button";
import TextGrid from "../../atoms/Grid/TextGrid";
import Tile from "../../atoms/Tile/Tile";
import Field from "../Field/Field";
import { KEY_GAP, styles } from "./styles";

const stepsOf = (step, count) => Array.from({ length: count }, (_unused, index) => `${index * step}`.padStart(2, "0"));
const HOURS = stepsOf(1, 24);
const MINUTES = stepsOf(AGENDA_STEP_MIN, 60 / AGENDA_STEP_MIN).map((minutes) => `:${minutes}`);

const Keys = ({ label, keys, value, onPick }) => (
  <Field label={label}>
    <TextGrid role="radiogroup" aria-label={label} columns={6} gap={KEY_GAP}>
      {keys.map((key) => (
        <Tile key={key} title={key} selected={key === value} style={styles.key} onPress={() => onPick(key)} />
      ))}
    </TextGrid>
  </Field>
);

/** Any time in two taps: the hour, then the minutes. */
const TimePad = ({ value, onPick }) => {
  const { t } = useI18n();
  // The API also knows midnight as "24:00".
  const time = timeOfMinute(minuteOfTime(value));
  const [hour, setHour] = useState(time.slice(0, 2));
  const minutes = time.slice(2);

  return (
    <>
      <Keys label={t("hours.hour")} keys={HOURS} value={hour} onPick={setHour} />
      <Keys label={t("hours.minutes")} keys={MINUTES} value={minutes} onPick={(picked) => onPick(hour + picked)} />
      <Button title={t("hours.useTime", { time: hour + minutes })} onPress={() => onPick(hour + minutes)} />
    </>
  );
};

export default TimePad;
