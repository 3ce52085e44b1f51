import { useEffect, useEffectEvent, useRef, useState } from "react";
import { ActivityIndicator, Animated, ScrollView, View } from "react-native";

import { useI18n } from "../../../../hooks";
import { colors, space } from "../../../../theme";
import { columnWidthFor, frameOf, offsetOf } from "./geometry";
import GridColumn from "./GridColumn";
import HourRuler from "./HourRuler";
import { styles } from "./styles";
import { useViewport } from "./useViewport";

const SCROLL_THROTTLE_MS = 16;

const SizedGrid = ({ size, span, columns, opensAt, loading, renderHeading, ...columnProps }) => {
  const scroller = useRef(null);
  const [origin] = span;
  const width = columnWidthFor(size.width, columns.length);
  const { hours, followAcross, onScrollAcross, onScrollDown, ...viewport } = useViewport(size, width);
  const near = columns.map((column, index) => ({ column, left: index * width })).slice(...viewport.columns);
  const allColumns = { width: width * columns.length };

  // Once for each period shown: a booking that arrives must not move the grid under the thumb.
  const open = useEffectEvent(() =>
    scroller.current.scrollTo({ y: offsetOf(opensAt, origin) - space.card, animated: false }),
  );
  useEffect(() => {
    open();
  }, [origin, loading]);

  return (
    <>
      <View style={styles.headings}>
        <View style={styles.headingsWindow}>
          <Animated.View style={[styles.headingsTrack, allColumns, followAcross]}>
            {near.map(({ column, left }) => (
              <View key={column.key} style={[styles.heading, { left, width }]}>
                {renderHeading(column)}
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={scroller}
        tabIndex={0}
        onScroll={onScrollDown}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        contentContainerStyle={[styles.hours, { height: frameOf(span, origin).height }]}
      >
        <HourRuler span={span} timezone={columnProps.timezone} />
        <Animated.ScrollView
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          onScroll={onScrollAcross}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          contentContainerStyle={allColumns}
        >
          {near.map((placed) => (
            <GridColumn
              key={placed.column.key}
              width={width}
              firstHour={hours[0]}
              lastHour={hours[1]}
              {...placed}
              {...columnProps}
            />
          ))}
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
};

/**
 * Columns of time under headings and beside the hours of `span`, both of which stay in sight. It opens at the instant
 * `opensAt`, and draws only what is near the screen.
 *
 * A column is `{key, title, span, closed, timeOff, appointments, bookable}`; `closed` and `timeOff` are lists of spans.
 * Taps go to `onOpen(appointment)` and `onPickTime(column, instant)`.
 */
const TimeGrid = (props) => {
  const { t } = useI18n();
  const [size, setSize] = useState(null);
  // A hidden screen measures nothing, and must keep its place.
  const measure = ({ nativeEvent: { layout } }) => layout.width > 0 && setSize(layout);

  return (
    <View testID="time-grid" style={styles.grid} onLayout={measure}>
      {size ? <SizedGrid size={size} {...props} /> : null}
      {props.loading ? (
        <ActivityIndicator aria-label={t("common.loading")} size="large" color={colors.primary} style={styles.veil} />
      ) : null}
    </View>
  );
};

export default TimeGrid;
