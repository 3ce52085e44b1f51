import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  chip: {
    minHeight: sizes.touch,
    minWidth: sizes.touch,
    maxWidth: "100%",
    paddingHorizontal: space.card,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    borderRadius: radii.chip,
    borderWidth: 1,
    borderColor: colors.fieldBorder,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.primary },
  title: { fontWeight: "500" },
});
