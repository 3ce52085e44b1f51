import { StyleSheet } from "react-native";

import { colors, fontSizes } from "../../../theme";

export const styles = StyleSheet.create({
  display: { flexShrink: 1, fontSize: fontSizes.display, fontWeight: "700", color: colors.title },
  title: { flexShrink: 1, fontSize: fontSizes.title, fontWeight: "700", color: colors.title },
  heading: { flexShrink: 1, fontSize: fontSizes.heading, fontWeight: "700", color: colors.title },
  strong: { flexShrink: 1, fontSize: fontSizes.body, lineHeight: 20, fontWeight: "700", color: colors.body },
  body: { flexShrink: 1, fontSize: fontSizes.body, lineHeight: 20, color: colors.body },
  muted: { flexShrink: 1, fontSize: fontSizes.body, lineHeight: 20, color: colors.muted },
  small: { flexShrink: 1, fontSize: fontSizes.small, lineHeight: 17, color: colors.muted },
  label: { flexShrink: 1, fontSize: fontSizes.small, lineHeight: 17, fontWeight: "700", color: colors.title },
  overline: {
    flexShrink: 1,
    fontSize: fontSizes.small,
    fontWeight: "700",
    letterSpacing: 0.6,
    textTransform: "uppercase",
    color: colors.title,
  },
  money: { fontSize: fontSizes.heading, fontWeight: "700", color: colors.money },
  centered: { textAlign: "center" },
});
