import { capitalise } from "@citrine/core/format";
import { View } from "react-native";

import { Text, Tile } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";
import { hasSlots } from "./useFreeTimes";

// The strip needs tiles of one width, so their words grow only a little.
const FITTED = { lines: 1, maxFontSizeMultiplier: 1.3, adjustsFontSizeToFit: true };

const DayTile = ({ day, selected, onPress }) => {
  const { t, format } = useI18n();
  const isFree = hasSlots(day);
  const state = isFree ? t("book.freeTimes", { count: day.slotCount }) : t(day.open ? "book.full" : "book.closed");

  return (
    <Tile
      label={`${format.day(day.date)}, ${state}`}
      selected={selected}
      onPress={onPress}
      style={[styles.day, !isFree && !selected && styles.dayWithoutTimes]}
    >
      <Text variant="small" {...FITTED}>
        {capitalise(format.shortWeekday(day.date))}
      </Text>
      <Text variant="title" color={isFree ? undefined : colors.muted} {...FITTED}>
        {format.dayOfMonth(day.date)}
      </Text>
      {isFree ? (
        <View style={styles.freeDot} />
      ) : (
        <Text variant="small" {...FITTED}>
          {state}
        </Text>
      )}
    </Tile>
  );
};

export default DayTile;
