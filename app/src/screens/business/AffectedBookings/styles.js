import { StyleSheet } from "react-native";

import { colors, space } from "../../../theme";

export const styles = StyleSheet.create({
  card: { flexGrow: 1 },
  top: { alignItems: "flex-start" },
  remedies: { paddingTop: space.gap, borderTopWidth: 1, borderTopColor: colors.rule },
});
