import { StyleSheet } from "react-native";

import { sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  date: {
    flex: 1,
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
  },
  member: {
    minHeight: sizes.touch,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    paddingLeft: space.hair,
  },
  waiting: { gap: space.tight, paddingVertical: space.tight, paddingHorizontal: space.card },
});
