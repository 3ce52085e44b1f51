import { useState } from "react";
import { TextInput, View } from "react-native";

import { colors, maxFontScales } from "../../../theme";
import Icon from "../Icon/Icon";
import { styles } from "./styles";

/** A text box with a leading icon. `children` go after the text. */
const Input = ({ label, icon, invalid, multiline, onFocus, onBlur, style, children, ...props }) => {
  const [focused, setFocused] = useState(false);
  const track = (isFocused, handler) => (event) => {
    setFocused(isFocused);
    handler?.(event);
  };

  return (
    <View style={[styles.box, focused && styles.focused, invalid && styles.invalid]}>
      {icon ? (
        <View style={styles.icon}>
          <Icon name={icon} size={18} color={focused ? colors.primary : colors.muted} />
        </View>
      ) : null}
      <TextInput
        aria-label={label}
        aria-invalid={invalid}
        multiline={multiline}
        maxFontSizeMultiplier={maxFontScales.body}
        placeholderTextColor={colors.placeholder}
        onFocus={track(true, onFocus)}
        onBlur={track(false, onBlur)}
        style={[styles.text, multiline && styles.multiline, style]}
        {...props}
      />
      {children}
    </View>
  );
};

export default Input;
