import { View } from "react-native";

import { colors } from "../../../theme";
import Text from "../Text/Text";
import { styles } from "./styles";

const MOST_SHOWN = 99;

/** A count of things that wait; nothing at zero. */
const Badge = ({ count, style }) =>
  count > 0 ? (
    <View style={[styles.badge, style]}>
      <Text variant="label" color={colors.night} maxFontSizeMultiplier={1.2}>
        {count > MOST_SHOWN ? `${MOST_SHOWN}+` : count}
      </Text>
    </View>
  ) : null;

export default Badge;
