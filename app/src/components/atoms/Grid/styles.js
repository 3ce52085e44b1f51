import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  grid: { flexDirection: "row", flexWrap: "wrap" },
});
