import { StyleSheet } from "react-native";

import { sizes, space } from "../../../theme";

export const PICTURE_SIZE = 68;
const FREE_TIME_LINE = 26;

export const styles = StyleSheet.create({
  map: { height: 180 },
  tallMap: { height: 300 },
  card: { flexGrow: 1, gap: 0, justifyContent: "center" },
  summary: { flexDirection: "row", alignItems: "center", gap: space.gap, margin: -space.card, padding: space.card },
  aboveFreeTime: { paddingBottom: FREE_TIME_LINE },
  // It lies over the summary's last line, and reaches into the card's padding to be tall enough for a thumb.
  freeTime: {
    alignSelf: "flex-start",
    justifyContent: "center",
    minHeight: sizes.touch,
    paddingVertical: space.gap,
    marginTop: -FREE_TIME_LINE - 7,
    marginBottom: -space.gap,
    marginLeft: PICTURE_SIZE + space.gap,
  },
});
