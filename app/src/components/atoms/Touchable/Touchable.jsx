import { Pressable } from "react-native";

import { styles } from "./styles";

/** Anything that can be tapped: it has a role, and shows that it is pressed or disabled. */
const Touchable = ({ role = "button", label, disabled, dimmed = disabled, onPress, style, ...props }) => (
  <Pressable
    role={role}
    aria-label={label}
    disabled={disabled}
    onPress={() => onPress?.()}
    style={({ pressed }) => [style, pressed && styles.pressed, dimmed && styles.disabled]}
    {...props}
  />
);

export default Touchable;
