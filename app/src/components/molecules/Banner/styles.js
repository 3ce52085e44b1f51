import { StyleSheet } from "react-native";

import { radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  banner: {
    minHeight: sizes.touch,
    paddingHorizontal: space.card,
    paddingVertical: space.gap,
    borderRadius: radii.tile,
  },
});
