import { StyleSheet } from "react-native";

import { centred, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  role: { flexDirection: "row", gap: 12, padding: space.card },
  invitation: { ...centred(sizes.dialog), flexGrow: 1, paddingHorizontal: space.card, justifyContent: "center" },
});
