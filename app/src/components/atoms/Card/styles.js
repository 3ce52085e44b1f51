import { StyleSheet } from "react-native";

import { colors, radii, shadows, space } from "../../../theme";

export const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, overflow: "hidden", ...shadows.card },
  selected: { boxShadow: `0 0 0 2px ${colors.accent}` },
  padded: { padding: space.card, gap: space.gap },
  besideEdge: { paddingLeft: space.card + 5 },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: 5 },
});
