import { StyleSheet } from "react-native";

import { colors, shadows, sizes, space } from "../../../../theme";
import { RULER_WIDTH } from "./geometry";

/** Of small text. */
export const LINE_HEIGHT = 17;
export const BLOCK_PADDING = 3;
export const MAX_FONT_SCALE = 1.3;
export const HEADING_HEIGHT = sizes.control;

const BLOCK_RADIUS = 8;
const EDGE_WIDTH = 4;
const COMPACT_EDGE_WIDTH = 2;
const across = { position: "absolute", left: 0, right: 0 };
const down = { position: "absolute", top: 0, bottom: 0 };

export const styles = StyleSheet.create({
  across,
  grid: { flex: 1, backgroundColor: colors.card },
  veil: { ...across, ...down, backgroundColor: colors.frost },

  headings: { paddingLeft: RULER_WIDTH, borderBottomWidth: 1, borderBottomColor: colors.rule },
  headingsWindow: { overflow: "hidden" },
  headingsTrack: { height: HEADING_HEIGHT },
  heading: { ...down, justifyContent: "center", paddingHorizontal: space.hair },

  hours: { flexDirection: "row" },
  ruler: { width: RULER_WIDTH },
  column: { ...down, borderLeftWidth: 1, borderLeftColor: colors.rule },
  hourLine: { ...across, height: 1, backgroundColor: colors.rule },
  nowLine: { ...across, left: -1, height: 2, marginTop: -1, backgroundColor: colors.danger, pointerEvents: "none" },
  shading: { ...across, overflow: "hidden", backgroundColor: colors.page },
  shadingTitle: { padding: space.tight },
  shadingIcon: { padding: space.tight, alignItems: "center" },
  pressedCell: { borderRadius: BLOCK_RADIUS, backgroundColor: colors.outline },

  visit: {
    ...across,
    marginHorizontal: space.hair,
    paddingVertical: BLOCK_PADDING,
    paddingHorizontal: 4,
    borderLeftWidth: EDGE_WIDTH,
    borderRadius: BLOCK_RADIUS,
  },
  compactVisit: { paddingLeft: space.hair, paddingRight: 0, borderLeftWidth: COMPACT_EDGE_WIDTH, borderRadius: 5 },
  pressedVisit: { opacity: 0.7 },
  draggedVisit: { borderLeftColor: colors.outline, backgroundColor: colors.page },
  dropPreview: {
    position: "absolute",
    minHeight: LINE_HEIGHT + 2 * BLOCK_PADDING,
    borderRadius: BLOCK_RADIUS,
    pointerEvents: "none",
    ...shadows.raised,
  },
  dropPreviewContent: { flex: 1, paddingVertical: BLOCK_PADDING, paddingHorizontal: space.tight, overflow: "hidden" },
  dropTime: { ...across, borderRadius: BLOCK_RADIUS, backgroundColor: colors.night },
  cleanUp: {
    ...across,
    left: -EDGE_WIDTH,
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 7,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.card,
  },
  compactCleanUp: { left: -COMPACT_EDGE_WIDTH },
});
