import { getPeriod } from "@citrine/core/periods";
import { addDays } from "@citrine/core/time";

import { IconButton, Row, Text } from "../../../components";
import { useAnnouncement, useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { formatPeriod } from "./formatPeriod";

/** Calls `onChange` with the last date of the adjacent period, or with null for the period in progress. */
const PeriodStepper = ({ unit, period, today, onChange }) => {
  const { t, format } = useI18n();
  const nextPeriod = getPeriod(unit, addDays(period.to, 1));
  const title = formatPeriod(format, unit, period, today);
  useAnnouncement(title);
  return (
    <Row spread>
      <IconButton
        onDark
        icon="chevron-back"
        label={t(`insights.${unit}.previous`)}
        onPress={() => onChange(addDays(period.from, -1))}
      />
      <Text variant="strong" color={colors.inverse} centered maxFontSizeMultiplier={1.4}>
        {title}
      </Text>
      <IconButton
        onDark
        icon="chevron-forward"
        label={t(`insights.${unit}.next`)}
        disabled={nextPeriod.from > today}
        onPress={() => onChange(nextPeriod.to < today ? nextPeriod.to : null)}
      />
    </Row>
  );
};

export default PeriodStepper;
