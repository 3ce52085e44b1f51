import { StyleSheet } from "react-native";

import { centred, colors, sizes, space } from "../../../theme";

const LIST_PADDING = space.card / 2;

export const styles = StyleSheet.create({
  listContent: { flexGrow: 1, paddingHorizontal: LIST_PADDING, paddingBottom: LIST_PADDING },
  listHeader: { marginHorizontal: -LIST_PADDING, marginBottom: LIST_PADDING },
  post: centred(sizes.form),
  tray: { backgroundColor: colors.card },
  trayList: centred(sizes.form + 2 * space.card),
  trayContent: { paddingHorizontal: space.tight, paddingVertical: space.gap },
  trayItem: { width: 82, alignItems: "center", gap: 4 },
  trayName: { alignSelf: "stretch", paddingHorizontal: 4 },
});
