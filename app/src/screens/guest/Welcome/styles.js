import { StyleSheet } from "react-native";

import { centred, colors, shadows, sizes, space } from "../../../theme";

const PANEL_RADIUS = 26;

export const styles = StyleSheet.create({
  fill: { flex: 1 },
  page: { flexGrow: 1 },
  pageOnTablet: { justifyContent: "center", gap: space.wide, paddingBottom: 2 * space.section },
  language: {
    alignSelf: "flex-end",
    minHeight: sizes.touch,
    marginTop: 12,
    marginRight: space.card,
    paddingHorizontal: space.card,
    flexDirection: "row",
    alignItems: "center",
    gap: space.tight,
    borderRadius: sizes.touch / 2,
    backgroundColor: colors.glass,
  },
  hero: {
    alignItems: "center",
    justifyContent: "center",
    gap: space.tight,
    paddingHorizontal: space.wide,
    paddingTop: space.gap,
    paddingBottom: space.wide,
  },
  panel: {
    padding: space.wide,
    borderTopLeftRadius: PANEL_RADIUS,
    borderTopRightRadius: PANEL_RADIUS,
    backgroundColor: colors.card,
  },
  panelOnTablet: { ...centred(460), padding: space.section, borderRadius: PANEL_RADIUS, ...shadows.raised },
  method: { flexBasis: 0, flexDirection: "row", gap: space.tight },
});
