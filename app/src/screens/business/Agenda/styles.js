import { StyleSheet } from "react-native";

import { colors, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  date: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
  },
  waiting: { padding: space.tight, backgroundColor: colors.card },
});
