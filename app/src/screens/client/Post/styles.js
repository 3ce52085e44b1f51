import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  header: { paddingLeft: space.card, paddingRight: space.tight, paddingVertical: 7 },
  author: { flex: 1, minHeight: sizes.touch, flexDirection: "row", alignItems: "center", gap: space.gap },
  body: { padding: space.card, paddingTop: space.gap },

  carousel: { backgroundColor: colors.tint },
  counter: {
    position: "absolute",
    top: space.gap,
    right: space.gap,
    paddingHorizontal: 8,
    paddingVertical: space.hair,
    borderRadius: radii.chip,
    backgroundColor: colors.night,
  },
  arrow: {
    position: "absolute",
    top: "50%",
    marginTop: -sizes.touch / 2,
    width: sizes.touch,
    height: sizes.touch,
    alignItems: "center",
    justifyContent: "center",
  },
  previousArrow: { left: 0 },
  nextArrow: { right: 0 },
  arrowDisc: {
    width: 26,
    height: 26,
    borderRadius: 13,
    alignItems: "center",
    justifyContent: "center",
    backgroundColor: colors.shade,
  },

  offer: { padding: 8, borderRadius: radii.card, backgroundColor: colors.page },
  // The text takes nearly all free width on a shared line. Once wrapped, the button fills its own line.
  offerText: { flexGrow: 100, flexShrink: 1, flexBasis: 150, paddingLeft: 4 },
  offerButton: { flexGrow: 1, flexShrink: 1 },
});
