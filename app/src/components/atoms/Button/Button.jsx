import { ActivityIndicator, StyleSheet } from "react-native";

import { colors, gradients, maxFontScales } from "../../../theme";
import Gradient from "../Gradient/Gradient";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

const VARIANTS = {
  primary: { ink: colors.inverse, gradient: gradients.brand },
  danger: { ink: colors.inverse, gradient: gradients.danger },
  outline: { ink: colors.title, frame: styles.outline },
  dangerOutline: { ink: colors.danger, frame: [styles.outline, styles.dangerOutline] },
  link: { ink: colors.money, frame: styles.link },
};

/** `fill` shares a row equally with its neighbours. */
const Button = ({ title, icon, variant = "primary", busy, disabled, fill, ...props }) => {
  const { ink, gradient, frame } = VARIANTS[variant];
  return (
    <Touchable
      aria-busy={busy}
      disabled={disabled || busy}
      style={[styles.button, frame, fill && styles.fill]}
      {...props}
    >
      {gradient ? <Gradient colors={gradient} style={StyleSheet.absoluteFill} /> : null}
      {busy ? <ActivityIndicator aria-hidden color={ink} /> : null}
      {icon && !busy ? <Icon name={icon} size={18} color={ink} /> : null}
      <Text
        variant="strong"
        color={ink}
        centered
        maxFontSizeMultiplier={fill ? maxFontScales.compact : maxFontScales.body}
      >
        {title}
      </Text>
    </Touchable>
  );
};

export default Button;
