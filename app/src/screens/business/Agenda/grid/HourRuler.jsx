import { View } from "react-native";

import { Text } from "../../../../components";
import { useI18n } from "../../../../hooks";
import { colors } from "../../../../theme";
import { hoursOf, offsetOf } from "./geometry";
import { LINE_HEIGHT, styles } from "./styles";

const getLabelTop = (instant, origin) => Math.max(offsetOf(instant, origin) - LINE_HEIGHT / 2, 0);

/** The hours of `span`. During a drag it also shows the start of `dropTarget`, which the finger may cover. */
const HourRuler = ({ span, timezone, dropTarget }) => {
  const { format } = useI18n();
  const dropLabelTop = dropTarget && getLabelTop(dropTarget.start, dropTarget.origin);
  const overlapsDropLabel = (hour) => dropTarget && Math.abs(getLabelTop(hour, span[0]) - dropLabelTop) < LINE_HEIGHT;
  const labelledHours = hoursOf(span).filter((hour) => !overlapsDropLabel(hour));

  return (
    <View style={styles.ruler}>
      {labelledHours.map((hour) => (
        <Text
          key={hour}
          variant="small"
          centered
          maxFontSizeMultiplier={1.2}
          style={[styles.across, { top: getLabelTop(hour, span[0]) }]}
        >
          {format.time(hour, timezone)}
        </Text>
      ))}
      {dropTarget ? (
        <View style={[styles.dropTime, { top: dropLabelTop }]}>
          <Text variant="label" color={colors.inverse} centered maxFontSizeMultiplier={1.2}>
            {format.time(dropTarget.start, timezone)}
          </Text>
        </View>
      ) : null}
    </View>
  );
};

export default HourRuler;
