import { StyleSheet } from "react-native";

import { colors, fontSizes, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  box: {
    minHeight: sizes.control,
    paddingHorizontal: 12,
    paddingVertical: space.tight,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
    borderRadius: radii.tile,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  invalid: { borderColor: colors.danger },
  value: { flex: 1, fontSize: fontSizes.heading },
});
