import { StyleSheet } from "react-native";

import { colors, radii, space } from "../../../theme";

export const styles = StyleSheet.create({
  figure: {
    flexGrow: 1,
    paddingVertical: space.gap,
    paddingHorizontal: space.tight,
    borderRadius: radii.tile,
    backgroundColor: colors.page,
  },
});
