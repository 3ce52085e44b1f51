import { StyleSheet } from "react-native";

import { colors, sizes } from "../../../theme";

export const styles = StyleSheet.create({
  button: {
    width: sizes.touch,
    height: sizes.touch,
    borderRadius: sizes.touch / 2,
    alignItems: "center",
    justifyContent: "center",
  },
  onDark: { backgroundColor: colors.glass },
  badge: { position: "absolute", top: -2, right: -2 },
});
