import { StyleSheet } from "react-native";

import { colors, space } from "../../../theme";

export const styles = StyleSheet.create({
  strip: {
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "space-between",
    gap: space.gap,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
  },
  ruled: { borderTopWidth: 1, borderTopColor: colors.rule },
});
