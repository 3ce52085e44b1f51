import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const INVITATION_ICON_SIZE = 56;

export const styles = StyleSheet.create({
  invitation: { paddingVertical: space.tight },
  spinner: { height: INVITATION_ICON_SIZE },
  preview: { width: "100%", aspectRatio: 4 / 3, backgroundColor: colors.night },
  coverPill: { position: "absolute", top: space.gap, left: space.gap },
  removeButton: {
    position: "absolute",
    top: space.gap,
    right: space.gap,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.shade,
  },
  toolbar: { padding: space.tight, borderBottomWidth: 1, borderBottomColor: colors.rule },
  position: { flex: 1 },
  thumbnails: { padding: space.gap },
  thumbnail: { aspectRatio: 1, borderRadius: radii.tile },
  thumbnailPhoto: { borderRadius: radii.tile },
  selectedThumbnail: { boxShadow: `0 0 0 2px ${colors.card}, 0 0 0 4px ${colors.primary}` },
  numberBadge: {
    position: "absolute",
    top: space.hair,
    left: space.hair,
    minWidth: 18,
    paddingHorizontal: space.hair,
    alignItems: "center",
    borderRadius: radii.tile,
    backgroundColor: colors.night,
  },
  addTile: {
    alignItems: "center",
    justifyContent: "center",
    borderWidth: 2,
    borderStyle: "dashed",
    borderColor: colors.outline,
  },
  counter: { alignSelf: "flex-end" },
});
