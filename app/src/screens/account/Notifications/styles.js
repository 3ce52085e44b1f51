import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  // On a tablet, both cards of a row take the taller one's height.
  card: { flexGrow: 1, justifyContent: "center" },
});
