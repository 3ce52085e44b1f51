import { StyleSheet } from "react-native";

import { colors, radii } from "../../../theme";

export const styles = StyleSheet.create({
  viewfinder: {
    height: 300,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.card,
    overflow: "hidden",
    backgroundColor: colors.night,
  },
  target: { width: 200, height: 200, borderRadius: radii.dialog, borderWidth: 3, borderColor: colors.accent },
});
