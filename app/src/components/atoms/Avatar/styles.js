import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  frame: { overflow: "hidden" },
  face: { flex: 1, alignItems: "center", justifyContent: "center" },
});
