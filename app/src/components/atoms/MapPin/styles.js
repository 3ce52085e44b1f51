import { StyleSheet } from "react-native";

import { colors } from "../../../theme";

export const styles = StyleSheet.create({
  pin: {
    width: 32,
    height: 32,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: 16,
    borderWidth: 2,
    borderColor: colors.card,
    backgroundColor: colors.primary,
  },
  selected: { backgroundColor: colors.accent },
});
