import { capitalise } from "@citrine/core/format";
import { dayNumberOf, weekdayOfDay } from "@citrine/core/time";

import { Column, Row, Section, Text } from "../../../components";
import { useI18n, useToday } from "../../../hooks";
import { styles } from "./styles";

const FROM_MONDAY = [1, 2, 3, 4, 5, 6, 0];

const HoursSection = ({ weeklyHours, timezone }) => {
  const { t, format } = useI18n();
  const currentWeekday = weekdayOfDay(dayNumberOf(useToday(timezone)));
  if (weeklyHours.length === 0) return null;

  const renderDay = (weekday) => {
    const ranges = weeklyHours
      .filter((hours) => hours.weekday === weekday)
      .map((hours) => t("common.timeRange", hours));
    const variant = weekday === currentWeekday ? "strong" : "muted";
    return (
      <Row key={weekday} accessible spread style={styles.weekday}>
        <Text variant={variant}>{capitalise(format.weekdayName(weekday))}</Text>
        <Text variant={variant}>{ranges.join("\n") || t("businessProfile.closed")}</Text>
      </Row>
    );
  };

  return (
    <Section title={t("businessProfile.hours")}>
      <Column style={styles.week}>{FROM_MONDAY.map(renderDay)}</Column>
    </Section>
  );
};

export default HoursSection;
