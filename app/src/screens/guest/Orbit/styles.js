import { StyleSheet } from "react-native";

import { colors, shadows } from "../../../theme";

const middle = { alignItems: "center", justifyContent: "center" };

export const styles = StyleSheet.create({
  orbit: middle,
  ring: { position: "absolute", borderWidth: 1, borderColor: colors.outline },
  ringOnDark: { borderColor: colors.frost },
  halo: { ...middle, backgroundColor: colors.tint },
  haloOnDark: { backgroundColor: colors.glass },
  trade: { ...middle, position: "absolute", backgroundColor: colors.card, ...shadows.card },
});
