import { useId } from "react";
import { StyleSheet, View } from "react-native";
import Svg, { Defs, Path, Pattern, Rect } from "react-native-svg";

import { Icon, Text } from "../../../../components";
import { colors } from "../../../../theme";
import { styles } from "./styles";

/** Hatches non-working time. With `isCompact`, an icon replaces the visible `title`. */
const Shading = ({ frame, title, isCompact }) => {
  const patternId = useId();
  return (
    <View style={[styles.shading, frame]}>
      <Svg aria-hidden width="100%" height="100%" style={StyleSheet.absoluteFill}>
        <Defs>
          <Pattern id={patternId} width={10} height={10} patternUnits="userSpaceOnUse">
            <Path d="M-1 1l2-2M0 10L10 0M9 11l2-2" stroke={colors.rule} strokeWidth={2} />
          </Pattern>
        </Defs>
        <Rect width="100%" height="100%" fill={`url(#${patternId})`} />
      </Svg>
      {title && isCompact ? (
        <View accessible role="img" aria-label={title} style={styles.shadingIcon}>
          <Icon name="airplane" size={16} color={colors.muted} />
        </View>
      ) : null}
      {title && !isCompact ? (
        <Text variant="label" color={colors.muted} lines={1} style={styles.shadingTitle}>
          {title}
        </Text>
      ) : null}
    </View>
  );
};

export default Shading;
