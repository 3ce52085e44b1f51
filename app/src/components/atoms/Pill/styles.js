import { StyleSheet } from "react-native";

import { radii, space } from "../../../theme";

export const styles = StyleSheet.create({
  holder: { flexDirection: "row" },
  pill: {
    flexShrink: 1,
    flexDirection: "row",
    alignItems: "center",
    gap: 4,
    paddingHorizontal: space.gap,
    paddingVertical: 3,
    borderRadius: radii.button,
  },
});
