import { StyleSheet } from "react-native";

import { centred, colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  card: { paddingTop: space.wide, gap: space.card },
  address: { alignSelf: "stretch" },
  code: centred(sizes.dialog),
  box: {
    flex: 1,
    minHeight: 56,
    alignItems: "center",
    justifyContent: "center",
    borderRadius: radii.tile,
    borderWidth: 2,
    borderColor: colors.outline,
    backgroundColor: colors.page,
  },
  next: { borderColor: colors.primary, backgroundColor: colors.card },
  invalid: { borderColor: colors.danger },
  // iOS passes no touches to a view whose opacity is 0.01 or less.
  input: { position: "absolute", width: "100%", height: "100%", opacity: 0.02, color: "transparent" },
});
