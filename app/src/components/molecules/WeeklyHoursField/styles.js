import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  summary: {
    flex: 1,
    minHeight: 56,
    paddingLeft: space.card,
    paddingVertical: space.gap,
    flexDirection: "row",
    alignItems: "center",
    gap: space.gap,
  },
  switch: { alignSelf: "stretch", justifyContent: "center", paddingHorizontal: space.card },
  editor: { paddingHorizontal: space.card, paddingBottom: space.hair },
  interval: { alignItems: "flex-end" },
});
