import { capitalise } from "@citrine/core/format";
import { useState } from "react";

import { useI18n } from "../../../hooks";
import { toggled } from "../../../utils/toggled";
import Button from "../../atoms/Button/Button";
import Chip from "../../atoms/Chip/Chip";
import Grid from "../../atoms/Grid/Grid";

const DayPicker = ({ days, suggested, onPick }) => {
  const { t, format } = useI18n();
  const [chosen, setChosen] = useState(suggested);

  return (
    <>
      <Grid columns={2}>
        {days.map((day) => (
          <Chip
            key={day}
            role="checkbox"
            icon={chosen.includes(day) ? "checkmark" : undefined}
            title={capitalise(format.weekdayName(day))}
            selected={chosen.includes(day)}
            onPress={() => setChosen(toggled(chosen, day))}
          />
        ))}
      </Grid>
      <Button title={t("hours.copyNow")} disabled={chosen.length === 0} onPress={() => onPick(chosen)} />
    </>
  );
};

export default DayPicker;
