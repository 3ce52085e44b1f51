import { View } from "react-native";

import { Text } from "../../../../components";
import { useI18n } from "../../../../hooks";
import { hoursOf, offsetOf } from "./geometry";
import { LINE_HEIGHT, styles } from "./styles";

const HourRuler = ({ span, timezone }) => {
  const { format } = useI18n();
  return (
    <View style={styles.ruler}>
      {hoursOf(span).map((hour) => (
        <Text
          key={hour}
          variant="small"
          centered
          maxFontSizeMultiplier={1.2}
          style={[styles.across, { top: Math.max(offsetOf(hour, span[0]) - LINE_HEIGHT / 2, 0) }]}
        >
          {format.time(hour, timezone)}
        </Text>
      ))}
    </View>
  );
};

export default HourRuler;
