import { StyleSheet } from "react-native";

import { colors, sizes, space } from "../../../../theme";
import { RULER_WIDTH } from "./geometry";

/** Of small text. */
export const LINE_HEIGHT = 17;
export const BLOCK_PADDING = 3;

const BLOCK_RADIUS = 8;
const across = { position: "absolute", left: 0, right: 0 };
const down = { position: "absolute", top: 0, bottom: 0 };

export const styles = StyleSheet.create({
  across,
  grid: { flex: 1, backgroundColor: colors.card },
  veil: { ...across, ...down, backgroundColor: colors.frost },

  headings: { paddingLeft: RULER_WIDTH, borderBottomWidth: 1, borderBottomColor: colors.rule },
  headingsWindow: { overflow: "hidden" },
  headingsTrack: { height: sizes.control },
  heading: { ...down, justifyContent: "center", paddingHorizontal: 4 },

  hours: { flexDirection: "row" },
  ruler: { width: RULER_WIDTH },
  column: { ...down, borderLeftWidth: 1, borderLeftColor: colors.rule },
  hourLine: { ...across, height: 1, backgroundColor: colors.rule },
  nowLine: { ...across, left: -1, height: 2, marginTop: -1, backgroundColor: colors.danger, pointerEvents: "none" },
  shading: { ...across, overflow: "hidden", backgroundColor: colors.page },
  shadingTitle: { padding: space.tight },
  pressedCell: { borderRadius: BLOCK_RADIUS, backgroundColor: colors.outline },

  block: { position: "absolute", left: space.hair, right: space.hair, paddingTop: 1 },
  visit: {
    paddingVertical: BLOCK_PADDING,
    paddingHorizontal: 4,
    borderLeftWidth: 4,
    borderRadius: BLOCK_RADIUS,
    overflow: "hidden",
  },
  cleanUp: {
    flexDirection: "row",
    alignItems: "center",
    paddingHorizontal: 7,
    borderWidth: 1,
    borderStyle: "dashed",
    borderColor: colors.outline,
    borderRadius: BLOCK_RADIUS,
    backgroundColor: colors.card,
  },
});
