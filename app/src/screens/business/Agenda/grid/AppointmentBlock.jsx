import { heldSpanOf } from "@citrine/core/agenda";
import { visitName } from "@citrine/core/appointments";
import { spanOf } from "@citrine/core/hours";
import { memo } from "react";
import { Pressable, useWindowDimensions, View } from "react-native";

import { useI18n } from "../../../../hooks";
import { tones } from "../../../../theme";
import { STATUS_LOOKS } from "../../../../theme/looks";
import Draggable from "../drag/Draggable";
import BlockContent from "./BlockContent";
import BlockLine from "./BlockLine";
import { frameOf } from "./geometry";
import { BLOCK_PADDING, LINE_HEIGHT, MAX_FONT_SCALE, styles } from "./styles";

/** A visit and its clean-up time. With `dragHandlers`, it can be dragged. */
const AppointmentBlock = ({ appointment, origin, columnIndex, isCompact, isDragged, dragHandlers, onOpen }) => {
  const { t, format, wordClient } = useI18n();
  const lineHeight = LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, MAX_FONT_SCALE);
  const { status, lines, timezone } = appointment;
  const { ink, ground } = tones[STATUS_LOOKS[status].tone];

  const held = frameOf(heldSpanOf(appointment), origin);
  const height = Math.max(frameOf(spanOf(appointment), origin).height, lineHeight + 2 * BLOCK_PADDING);
  // In the week view, the first hour of a 25-hour day precedes `origin`. Its visits are pinned to the top.
  const top = Math.max(held.top, lineHeight - height);
  const cleanUpHeight = held.height - height;
  const lineCount = Math.max(Math.floor((height - 2 * BLOCK_PADDING) / lineHeight), 1);
  const time = format.timeRange(appointment, timezone);

  const block = (
    <Pressable
      role="button"
      aria-label={[wordClient(appointment), visitName(lines), time, t(`common.status.${status}`)].join(", ")}
      onPress={isDragged ? undefined : () => onOpen(appointment)}
      style={({ pressed }) => [
        styles.visit,
        isCompact && styles.compactVisit,
        { top: top + 1, height: height - 1, backgroundColor: ground, borderLeftColor: ink },
        isDragged ? styles.draggedVisit : pressed && styles.pressedVisit,
      ]}
    >
      <BlockContent appointment={appointment} lineCount={lineCount} isCompact={isCompact} />
      {cleanUpHeight > 0 ? (
        <View style={[styles.cleanUp, isCompact && styles.compactCleanUp, { top: height - 1, height: cleanUpHeight }]}>
          {!isCompact && cleanUpHeight >= lineHeight - 1 ? <BlockLine>{t("agenda.cleanUp")}</BlockLine> : null}
        </View>
      ) : null}
    </Pressable>
  );

  if (!dragHandlers) return block;
  return (
    <Draggable appointment={appointment} columnIndex={columnIndex} handlers={dragHandlers}>
      {block}
    </Draggable>
  );
};

export default memo(AppointmentBlock);
