import { StyleSheet } from "react-native";

import { centred, colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  frame: { flex: 1, justifyContent: "flex-end", pointerEvents: "box-none" },
  sheet: {
    ...centred(sizes.form),
    flexShrink: 1,
    borderTopLeftRadius: radii.dialog,
    borderTopRightRadius: radii.dialog,
    backgroundColor: colors.page,
  },
  top: { paddingLeft: space.card, paddingRight: space.tight, paddingTop: space.tight },
  title: { marginVertical: space.tight },
  content: { padding: space.card, paddingTop: space.tight, gap: space.card },
});
