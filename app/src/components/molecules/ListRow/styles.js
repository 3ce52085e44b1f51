import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  row: {
    minHeight: 56,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
    flexDirection: "row",
    alignItems: "center",
    gap: 12,
  },
  dimmed: { opacity: 0.5 },
  icon: { width: 32, height: 32, borderRadius: 8, alignItems: "center", justifyContent: "center" },
});
