import { StyleSheet } from "react-native";

import { sizes } from "../../../theme";

export const styles = StyleSheet.create({
  summaryHeader: { alignItems: "flex-start" },
  schedule: { flexShrink: 1 },
  star: { width: sizes.control, height: sizes.control, alignItems: "center", justifyContent: "center" },
});
