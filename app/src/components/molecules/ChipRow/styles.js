import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  row: { flexGrow: 0, flexShrink: 0, marginHorizontal: -space.card },
  chips: { gap: 8, paddingHorizontal: space.card },
});
