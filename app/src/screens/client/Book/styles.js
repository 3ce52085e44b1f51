import { StyleSheet } from "react-native";

import { colors, space } from "../../../theme";

const DAY_WIDTH = 62;

export const DAY_STRIDE = DAY_WIDTH + space.tight;

export const styles = StyleSheet.create({
  choice: { flexGrow: 1, justifyContent: "center" },
  disabledChoice: { backgroundColor: colors.page },
  selectedChoice: { boxShadow: `0 0 0 2px ${colors.primary}`, backgroundColor: colors.tint },
  strip: { marginTop: -space.gap },
  days: { flexGrow: 0, marginHorizontal: -space.card },
  daysContent: { paddingLeft: space.card, paddingRight: space.card - space.tight },
  day: { width: DAY_WIDTH, marginRight: space.tight, paddingHorizontal: 0, gap: 0 },
  dayWithoutTimes: { backgroundColor: colors.page },
  freeDot: { width: 7, height: 7, marginVertical: 5, borderRadius: 4, backgroundColor: colors.success },
});
