import { Text as NativeText } from "react-native";

import { maxFontScales } from "../../../theme";
import { styles } from "./styles";

/** `variant` is one of the names in styles.js. */
const Text = ({ variant = "body", color, centered, lines, style, ...props }) => (
  <NativeText
    numberOfLines={lines}
    maxFontSizeMultiplier={maxFontScales.body}
    style={[styles[variant], color && { color }, centered && styles.centered, style]}
    {...props}
  />
);

export default Text;
