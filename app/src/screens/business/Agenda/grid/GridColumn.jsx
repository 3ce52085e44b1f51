import { heldSpanOf } from "@citrine/core/agenda";
import { isLive } from "@citrine/core/appointments";
import { spansOverlap } from "@citrine/core/hours";
import { toMs } from "@citrine/core/time";
import { memo } from "react";
import { Pressable, View } from "react-native";

import { useI18n } from "../../../../hooks";
import AppointmentBlock from "./AppointmentBlock";
import { frameOf, freeCells, hoursOf, MIN_DETAILED_COLUMN_WIDTH, offsetOf, sliceOfSpan } from "./geometry";
import Shading from "./Shading";
import { styles } from "./styles";

const GridColumn = ({
  column,
  index,
  width,
  firstHour,
  lastHour,
  timezone,
  now,
  draggedId,
  dragHandlers,
  onOpen,
  onPickTime,
}) => {
  const { t, format } = useI18n();
  const { title, span, origin, closed, timeOff, appointments, bookable } = column;
  const [start, end] = span;
  const drawn = sliceOfSpan(span, firstHour, lastHour);
  const isDrawn = (part) => spansOverlap(part, drawn);
  const visits = appointments.filter((visit) => visit.id === draggedId || isDrawn(heldSpanOf(visit)));
  const isDraggable = (visit) => bookable && isLive(visit) && toMs(visit.start) >= start;
  const isCompact = width < MIN_DETAILED_COLUMN_WIDTH;
  const cells = bookable ? freeCells(drawn, visits.map(heldSpanOf)) : [];

  return (
    <View role="group" aria-label={title} style={[styles.column, { left: index * width, width }]}>
      {closed.filter(isDrawn).map((part) => (
        <Shading key={part[0]} frame={frameOf(part, origin)} />
      ))}
      {timeOff.filter(isDrawn).map((part) => (
        <Shading key={part[0]} frame={frameOf(part, origin)} title={t("agenda.timeOff")} isCompact={isCompact} />
      ))}
      {hoursOf(drawn).map((hour) => (
        <View key={hour} style={[styles.hourLine, { top: offsetOf(hour, origin) }]} />
      ))}
      {cells.map((cell) => (
        <Pressable
          key={cell[0]}
          role="button"
          aria-label={t("agenda.bookAt", { time: format.time(cell[0], timezone), column: title })}
          onPress={() => onPickTime(column, cell[0])}
          style={({ pressed }) => [styles.across, frameOf(cell, origin), pressed && styles.pressedCell]}
        />
      ))}
      {visits.map((visit) => (
        <AppointmentBlock
          key={visit.id}
          appointment={visit}
          origin={origin}
          columnIndex={index}
          isCompact={isCompact}
          isDragged={visit.id === draggedId}
          dragHandlers={isDraggable(visit) ? dragHandlers : undefined}
          onOpen={onOpen}
        />
      ))}
      {start <= now && now < end ? <View style={[styles.nowLine, { top: offsetOf(now, origin) }]} /> : null}
    </View>
  );
};

export default memo(GridColumn);
