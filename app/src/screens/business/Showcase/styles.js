import { StyleSheet } from "react-native";

import { colors, radii, space } from "../../../theme";

export const styles = StyleSheet.create({
  storyStrip: { marginHorizontal: -space.card },
  storyStripContent: { gap: space.gap, paddingHorizontal: space.card },
  storyTile: {
    width: 104,
    height: 132,
    padding: 4,
    alignItems: "center",
    borderRadius: radii.card,
    borderWidth: 2,
    overflow: "hidden",
  },
  liveStory: { justifyContent: "flex-end", borderColor: colors.accent },
  addStory: {
    justifyContent: "center",
    gap: space.tight,
    borderStyle: "dashed",
    borderColor: colors.outline,
    backgroundColor: colors.card,
  },
  addStoryIcon: { padding: space.tight, borderRadius: radii.chip, backgroundColor: colors.tint },
  draftCover: { width: 64, height: 64, borderRadius: radii.tile },
  progressTrack: { height: 6, borderRadius: 3, backgroundColor: colors.tint, overflow: "hidden" },
  progressFill: { height: "100%", backgroundColor: colors.accent },
});
