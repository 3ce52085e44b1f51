import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  columns: { alignItems: "flex-start" },
  main: { flex: 3 },
  aside: { flex: 2 },
  week: { padding: space.card },
  weekday: { alignItems: "flex-start" },
});
