import { StyleSheet } from "react-native";

import { colors, radii, shadows, space } from "../../../theme";

export const styles = StyleSheet.create({
  panel: { padding: space.card, gap: space.tight, borderRadius: radii.card, ...shadows.card },
  inset: { padding: space.gap, borderRadius: radii.tile, backgroundColor: colors.inset },
  half: { flexGrow: 1, minWidth: "45%" },
  third: { flexGrow: 1, minWidth: "28%" },
  method: { padding: space.gap },
  currency: { alignSelf: "center", flexShrink: 0, paddingRight: space.card },
  struck: { textDecorationLine: "line-through" },
});
