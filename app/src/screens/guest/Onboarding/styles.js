import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  role: { flexDirection: "row", gap: 12, padding: space.card },
  invitation: { flexGrow: 1, justifyContent: "center" },
});
