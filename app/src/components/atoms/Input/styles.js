import { StyleSheet } from "react-native";

import { colors, fontSizes, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  box: {
    flexDirection: "row",
    alignItems: "center",
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  focused: { borderColor: colors.primary },
  invalid: { borderColor: colors.danger },
  icon: { alignSelf: "flex-start", height: sizes.control - 2, justifyContent: "center", paddingLeft: 12 },
  text: {
    flex: 1,
    minWidth: 0,
    minHeight: sizes.control - 2,
    paddingHorizontal: space.gap,
    fontSize: fontSizes.heading,
    color: colors.body,
    outlineWidth: 0,
    outlineStyle: "solid",
  },
  // On a phone it grows with its text, and must still fit above the keyboard.
  multiline: { minHeight: 96, maxHeight: 160, paddingVertical: 12, textAlignVertical: "top" },
});
