import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  row: { flexDirection: "row", alignItems: "center" },
  fill: { flex: 1 },
  spread: { justifyContent: "space-between" },
  wrap: { flexWrap: "wrap" },
});
