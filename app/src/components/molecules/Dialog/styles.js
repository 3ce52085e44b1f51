import { StyleSheet } from "react-native";

import { centred, colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  dialog: {
    ...centred(sizes.dialog),
    maxHeight: "90%",
    borderRadius: radii.dialog,
    overflow: "hidden",
    backgroundColor: colors.card,
  },
  strip: { height: 6 },
  content: { alignItems: "center", gap: space.gap, paddingVertical: space.wide, paddingHorizontal: space.card },
  option: { alignSelf: "stretch", borderRadius: radii.tile, backgroundColor: colors.page },
  buttons: { paddingHorizontal: space.card, paddingBottom: space.wide },
});
