import { StyleSheet } from "react-native";

export const styles = StyleSheet.create({
  disc: { alignItems: "center", justifyContent: "center" },
});
