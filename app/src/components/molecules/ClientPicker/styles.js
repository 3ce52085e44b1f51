import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // Keeps the sheet from jumping as the matches narrow.
  picker: { minHeight: 480 },
});
