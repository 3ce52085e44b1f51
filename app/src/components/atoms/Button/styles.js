import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  button: {
    minHeight: sizes.control,
    paddingHorizontal: space.card,
    paddingVertical: space.tight,
    flexDirection: "row",
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    borderRadius: radii.button,
    overflow: "hidden",
  },
  outline: {
    paddingHorizontal: space.card - 1,
    borderWidth: 1,
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  dangerOutline: { borderColor: colors.danger },
  link: { minHeight: sizes.touch, paddingHorizontal: space.tight },
  fill: { flex: 1, alignSelf: "stretch" },
});
