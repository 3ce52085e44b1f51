import { StyleSheet } from "react-native";

import { colors, radii, space } from "../../../theme";

export const PLOT_HEIGHT = 140;
export const RING_SIZE = 84;
export const SERIES_COLORS = { current: colors.primary, previous: colors.outline };

const AXIS_LABEL_HEIGHT = 17;
const DAY_LABEL_WIDTH = 36;

export const styles = StyleSheet.create({
  summary: { padding: space.card },
  chart: { alignItems: "flex-start", marginTop: space.gap },
  // Centres each label on its grid line.
  axis: {
    height: PLOT_HEIGHT + AXIS_LABEL_HEIGHT,
    marginTop: -AXIS_LABEL_HEIGHT / 2,
    alignItems: "flex-end",
    justifyContent: "space-between",
  },
  plot: { position: "absolute", top: 0, left: 0, right: 0 },
  day: { flex: 1, alignItems: "center", paddingTop: PLOT_HEIGHT + space.tight },
  days: { alignItems: "stretch" },
  dayLabel: { width: DAY_LABEL_WIDTH, maxWidth: DAY_LABEL_WIDTH },
  swatch: { width: 10, height: 10, borderRadius: 3 },
  ring: { width: RING_SIZE, height: RING_SIZE, alignItems: "center", justifyContent: "center" },
  barRow: { paddingHorizontal: space.card, paddingVertical: space.gap },
  track: { height: 8, borderRadius: 4, backgroundColor: colors.page },
  bar: { height: "100%", borderRadius: 4, backgroundColor: SERIES_COLORS.current },
  thumbnail: { width: 48, height: 48, borderRadius: radii.tile },
});
