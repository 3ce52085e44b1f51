import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  tile: {
    flexGrow: 1,
    minHeight: sizes.control,
    padding: space.tight,
    alignItems: "center",
    justifyContent: "center",
    gap: space.hair,
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.tint,
    backgroundColor: colors.card,
  },
  selected: { borderColor: colors.primary, backgroundColor: colors.tint },
});
