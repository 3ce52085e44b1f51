import { minuteOfDayIn } from "@citrine/core/time";

import { Column, Text, TextGrid, Tile } from "../../../components";
import { useI18n, useIsTablet } from "../../../hooks";

const PARTS_OF_DAY = [
  { name: "morning", untilHour: 12 },
  { name: "afternoon", untilHour: 20 },
  { name: "evening", untilHour: 24 },
];

const TimeGrid = ({ slots, timezone, chosen, onPick }) => {
  const { t, format } = useI18n();
  const columns = useIsTablet() ? 8 : 4;
  const partOf = ({ start }) => PARTS_OF_DAY.find(({ untilHour }) => minuteOfDayIn(timezone, start) < untilHour * 60);

  return [...new Set(slots.map(partOf))].map((part) => (
    <Column key={part.name}>
      <Text role="heading" aria-level={2} variant="overline">
        {t(`book.parts.${part.name}`)}
      </Text>
      <TextGrid columns={columns} gap={8}>
        {slots
          .filter((slot) => partOf(slot) === part)
          .map((slot) => (
            <Tile
              key={slot.start}
              title={format.time(slot.start, timezone)}
              selected={slot === chosen}
              onPress={() => onPick(slot)}
            />
          ))}
      </TextGrid>
    </Column>
  ));
};

export default TimeGrid;
