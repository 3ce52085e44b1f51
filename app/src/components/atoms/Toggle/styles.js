import { StyleSheet } from "react-native";

import { colors } from "../../../theme";

export const styles = StyleSheet.create({
  track: { width: 48, padding: 3, borderRadius: 15, backgroundColor: colors.placeholder },
  on: { alignItems: "flex-end", backgroundColor: colors.primary },
  disabled: { opacity: 0.4 },
  thumb: { width: 22, height: 22, borderRadius: 11, backgroundColor: colors.card },
});
