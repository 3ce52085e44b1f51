import { useEffect, useEffectEvent, useRef, useState } from "react";
import { ActivityIndicator, Animated, ScrollView, View } from "react-native";

import { useI18n } from "../../../../hooks";
import { colors, space } from "../../../../theme";
import DropPreview from "../drag/DropPreview";
import { useAppointmentDrag } from "../drag/useAppointmentDrag";
import { frameOf, getColumnWidth, offsetOf, RULER_WIDTH } from "./geometry";
import GridColumn from "./GridColumn";
import HourRuler from "./HourRuler";
import { HEADING_HEIGHT, styles } from "./styles";
import { useViewport } from "./useViewport";

const SCROLL_THROTTLE_MS = 16;

const SizedGrid = ({
  size,
  span,
  columns,
  minColumnWidth,
  opensAt,
  opensAtColumn,
  loading,
  renderHeading,
  onDrop,
  ...columnProps
}) => {
  const horizontalScroller = useRef(null);
  const verticalScroller = useRef(null);
  const [origin] = span;
  const columnWidth = getColumnWidth(size.width, columns.length, minColumnWidth);
  const viewportSize = { x: size.width - RULER_WIDTH, y: size.height - HEADING_HEIGHT };
  const contentSize = { x: columnWidth * columns.length, y: frameOf(span, origin).height };
  const { hours, followAcross, onScrollAcross, onScrollDown, getScrollOffset, ...viewport } = useViewport(
    size,
    columnWidth,
  );

  const scrollTo = (axis, offset) =>
    (axis === "x" ? horizontalScroller : verticalScroller).current?.scrollTo({ [axis]: offset, animated: false });

  const { drag, target, handlers } = useAppointmentDrag({
    columns,
    columnWidth,
    viewportSize,
    contentSize,
    getScrollOffset,
    scrollTo,
    onDrop,
  });

  // The source column of a drag stays mounted, because its block owns the gesture.
  const [firstIndex, endIndex] = viewport.columns;
  const mountedColumns = columns
    .map((column, index) => ({ column, index }))
    .filter(({ index }) => (firstIndex <= index && index < endIndex) || index === drag?.sourceIndex);

  // Runs once per period, so that an incoming booking does not change the scroll offset.
  const scrollToOpening = useEffectEvent(() => {
    scrollTo("y", offsetOf(opensAt, origin) - space.card);
    if (opensAtColumn !== undefined) scrollTo("x", Math.max((opensAtColumn + 1) * columnWidth - viewportSize.x, 0));
  });
  useEffect(() => {
    scrollToOpening();
  }, [origin, loading]);

  return (
    <>
      <View style={styles.headings}>
        <View style={styles.headingsWindow}>
          <Animated.View style={[styles.headingsTrack, { width: contentSize.x }, followAcross]}>
            {mountedColumns.map(({ column, index }) => (
              <View key={column.key} style={[styles.heading, { left: index * columnWidth, width: columnWidth }]}>
                {renderHeading(column)}
              </View>
            ))}
          </Animated.View>
        </View>
      </View>
      <ScrollView
        ref={verticalScroller}
        tabIndex={0}
        scrollEnabled={!drag}
        onScrollBeginDrag={viewport.widenOverscan}
        onScroll={onScrollDown}
        scrollEventThrottle={SCROLL_THROTTLE_MS}
        contentContainerStyle={[styles.hours, { height: contentSize.y }]}
      >
        <HourRuler span={span} timezone={columnProps.timezone} dropTarget={target} />
        <Animated.ScrollView
          ref={horizontalScroller}
          horizontal
          bounces={false}
          showsHorizontalScrollIndicator={false}
          scrollEnabled={!drag}
          onScroll={onScrollAcross}
          scrollEventThrottle={SCROLL_THROTTLE_MS}
          contentContainerStyle={{ width: contentSize.x }}
        >
          {mountedColumns.map(({ column, index }) => (
            <GridColumn
              key={column.key}
              column={column}
              index={index}
              width={columnWidth}
              firstHour={hours[0]}
              lastHour={hours[1]}
              draggedId={drag?.appointment.id}
              dragHandlers={handlers}
              {...columnProps}
            />
          ))}
          {drag ? <DropPreview appointment={drag.appointment} target={target} width={columnWidth} /> : null}
        </Animated.ScrollView>
      </ScrollView>
    </>
  );
};

/**
 * Virtualized columns of time, with fixed headings and a fixed ruler for the hours of `span`. It opens scrolled to the
 * instant `opensAt` and, if given, to the column index `opensAtColumn`.
 *
 * A column is `{key, title, member, span, origin, closed, timeOff, appointments, bookable}`: `origin` is the instant at
 * its top, and `closed` and `timeOff` are lists of spans. Taps call `onOpen(appointment)` and
 * `onPickTime(column, instant)`, and a drag ends with `onDrop(appointment, target)`.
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
