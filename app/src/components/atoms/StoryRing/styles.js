import { StyleSheet } from "react-native";

import { colors } from "../../../theme";

export const RING_INSET = 5;

export const styles = StyleSheet.create({
  ring: { alignItems: "center", justifyContent: "center" },
  narrowGap: { padding: 2, backgroundColor: colors.card },
  wideGap: { padding: 3.5, backgroundColor: colors.card },
});
