import { StyleSheet } from "react-native";

import { colors, radii, space } from "../../../theme";

export const styles = StyleSheet.create({
  header: { gap: space.card, paddingBottom: space.gap },
  tile: { aspectRatio: 1, justifyContent: "flex-end", padding: 4, borderRadius: 4, overflow: "hidden" },
  carouselBadge: {
    position: "absolute",
    top: space.tight,
    right: space.tight,
    padding: 5,
    borderRadius: radii.button,
    backgroundColor: colors.shade,
  },
});
