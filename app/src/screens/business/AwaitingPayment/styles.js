import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  card: { flexGrow: 1, justifyContent: "space-between" },
  actions: { paddingHorizontal: space.card, paddingBottom: space.card },
});
