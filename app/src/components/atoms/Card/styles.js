import { StyleSheet } from "react-native";

import { colors, radii, shadows, space } from "../../../theme";

const EDGE_WIDTH = 5;

export const styles = StyleSheet.create({
  card: { borderRadius: radii.card, backgroundColor: colors.card, overflow: "hidden", ...shadows.card },
  selected: { boxShadow: `0 0 0 2px ${colors.accent}` },
  padded: { padding: space.card, gap: space.gap },
  besideEdge: { paddingLeft: space.card + EDGE_WIDTH },
  flushBesideEdge: { paddingLeft: EDGE_WIDTH },
  edge: { position: "absolute", top: 0, bottom: 0, left: 0, width: EDGE_WIDTH },
});
