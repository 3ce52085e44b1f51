import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  card: { justifyContent: "center" },
});
