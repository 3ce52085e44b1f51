import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  track: { alignItems: "stretch", borderRadius: radii.tile, backgroundColor: colors.glass },
  segment: {
    flexGrow: 1,
    flexShrink: 1,
    flexBasis: 0,
    minHeight: sizes.touch,
    paddingHorizontal: space.tight,
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  // A third of a small phone is too narrow for the longest title.
  sizedByTitle: { flexBasis: "auto" },
  selected: { backgroundColor: colors.card },
});
