import { capitalise } from "@citrine/core/format";
import { useState } from "react";

import { useI18n } from "../../../hooks";
import { toggled } from "../../../utils/toggled";
import Button from "../../atoms/Button/Button";
import Chip from "../../atoms/Chip/Chip";
import TextGrid from "../../atoms/Grid/TextGrid";

const DayPicker = ({ days, suggested, onPick }) => {
  const { t, format } = useI18n();
  const [chosen, setChosen] = useState(suggested);

  return (
    <>
      <TextGrid columns={2}>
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
      </TextGrid>
      <Button title={t("hours.copyNow")} disabled={chosen.length === 0} onPress={() => onPick(chosen)} />
    </>
  );
};

export default DayPicker;
