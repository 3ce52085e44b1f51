import { capitalise } from "@citrine/core/format";
import moment from "moment";
import { useState } from "react";
import { View } from "react-native";

import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import Card from "../../atoms/Card/Card";
import Grid from "../../atoms/Grid/Grid";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

const DATE = "YYYY-MM-DD";

// Always six weeks from a Monday, so that the arrows stay under the thumb.
const weeksAround = (month) => {
  const first = moment.utc(month).startOf("isoWeek");
  return Array.from({ length: 42 }, (_unused, index) => first.clone().add(index, "days").format(DATE));
};

const monthOf = (date, later = 0) => moment.utc(date).startOf("month").add(later, "months").format(DATE);

/** Picks a date, between `first` and `last` where they are given. */
const Calendar = ({ value, today, first, last, onPick }) => {
  const { t, format } = useI18n();
  const [month, setMonth] = useState(monthOf(value ?? today));
  const dates = weeksAround(month);

  const renderDay = (date) => {
    if (date.slice(0, 7) !== month.slice(0, 7)) return <View key={date} style={styles.day} />;
    const selected = date === value;
    return (
      <Touchable
        key={date}
        role="radio"
        aria-checked={selected}
        label={format.day(date)}
        disabled={date < first || date > last}
        onPress={() => onPick(date)}
        style={[styles.day, date === today && styles.today, selected && styles.selected]}
      >
        <Text
          variant={date < first || date > last ? "body" : "strong"}
          color={selected ? colors.inverse : colors.body}
          maxFontSizeMultiplier={1.4}
        >
          {format.dayOfMonth(date)}
        </Text>
      </Touchable>
    );
  };

  return (
    <Card style={styles.calendar}>
      <Row spread>
        <IconButton
          icon="chevron-back"
          label={t("common.previousMonth")}
          disabled={month <= first}
          onPress={() => setMonth(monthOf(month, -1))}
        />
        <Text variant="heading">{capitalise(format.month(month))}</Text>
        <IconButton
          icon="chevron-forward"
          label={t("common.nextMonth")}
          disabled={monthOf(month, 1) > last}
          onPress={() => setMonth(monthOf(month, 1))}
        />
      </Row>
      <Grid columns={7} gap={0}>
        {dates.slice(0, 7).map((date) => (
          <Text key={`weekday-${date}`} aria-hidden variant="small" centered maxFontSizeMultiplier={1.2}>
            {format.shortWeekday(date)}
          </Text>
        ))}
        {dates.map(renderDay)}
      </Grid>
    </Card>
  );
};

export default Calendar;
