import { capitalise } from "@citrine/core/format";
import { View } from "react-native";
import Svg, { Rect } from "react-native-svg";

import { Column, Row, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { colors, space } from "../../../theme";
import { getAxisMaximum } from "./scales";
import { PLOT_HEIGHT, SERIES_COLORS, styles } from "./styles";

const GRID_RATIOS = [1, 0.5, 0];
const MONTH_LABEL_INTERVAL = 7;
// Fractions of one day's width.
const BAR_WIDTH = 0.36;
const BAR_OFFSETS = { previous: 0.12, current: 0.52 };

const toPercent = (ratio) => `${ratio * 100}%`;

const Bars = ({ series, days, dayCount, axisMaximum }) =>
  days.map(({ date, amount }, index) => {
    const height = Math.ceil((Number(amount) / axisMaximum) * PLOT_HEIGHT);
    return (
      <Rect
        key={date}
        x={toPercent((index + BAR_OFFSETS[series]) / dayCount)}
        y={PLOT_HEIGHT - height}
        width={toPercent(BAR_WIDTH / dayCount)}
        height={height}
        rx={2}
        fill={SERIES_COLORS[series]}
      />
    );
  });

/** Paired bars for each day of two periods. A screen reader steps through the days and reads both amounts. */
const DailyChart = ({ unit, currentDays, previousDays, today }) => {
  const { format } = useI18n();
  const { currency } = useWorkplace();
  const dayCount = Math.max(currentDays.length, previousDays.length);
  const axisMaximum = getAxisMaximum([...currentDays, ...previousDays].map(({ amount }) => Number(amount)));

  const describeDay = (index) =>
    [currentDays[index], previousDays[index]]
      .filter(Boolean)
      .map(({ date, amount }) => `${capitalise(format.day(date))}, ${format.money(amount, currency)}`)
      .join(". ");

  const getTickLabel = (index) => {
    if (unit === "week") return capitalise(format.shortWeekday(currentDays[index].date));
    return index % MONTH_LABEL_INTERVAL === 0 ? index + 1 : null;
  };

  return (
    <Row gap={space.tight} style={styles.chart}>
      <View aria-hidden style={styles.axis}>
        {GRID_RATIOS.map((ratio) => (
          <Text key={ratio} variant="small" allowFontScaling={false}>
            {format.number(axisMaximum * ratio)}
          </Text>
        ))}
      </View>
      <Column fill>
        <View aria-hidden style={styles.plot}>
          <Svg width="100%" height={PLOT_HEIGHT + 1}>
            {GRID_RATIOS.map((ratio) => (
              <Rect key={ratio} y={PLOT_HEIGHT * ratio} width="100%" height={1} fill={colors.rule} />
            ))}
            <Bars series="previous" days={previousDays} dayCount={dayCount} axisMaximum={axisMaximum} />
            <Bars series="current" days={currentDays} dayCount={dayCount} axisMaximum={axisMaximum} />
          </Svg>
        </View>
        <Row gap={0} style={styles.days}>
          {Array.from({ length: dayCount }, (_unused, index) => (
            <View key={index} accessible role="img" aria-label={describeDay(index)} style={styles.day}>
              <Text
                variant={currentDays[index]?.date === today ? "label" : "small"}
                centered
                lines={1}
                allowFontScaling={false}
                style={styles.dayLabel}
              >
                {getTickLabel(index)}
              </Text>
            </View>
          ))}
        </Row>
      </Column>
    </Row>
  );
};

export default DailyChart;
