import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  track: { alignItems: "stretch", borderRadius: radii.tile, backgroundColor: colors.glass },
  segment: {
    flex: 1,
    minHeight: sizes.touch,
    paddingHorizontal: space.tight,
    justifyContent: "center",
    borderRadius: radii.tile,
  },
  selected: { backgroundColor: colors.card },
});
