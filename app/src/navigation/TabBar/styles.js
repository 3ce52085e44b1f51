import { StyleSheet } from "react-native";

import { centred, colors, sizes } from "../../theme";

export const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.card },
  tabs: centred(sizes.form),
  // A long name takes room from its neighbours rather than being cut.
  tab: { flexGrow: 1, minWidth: 58, height: 58, alignItems: "center", justifyContent: "center" },
  icon: { width: 50, alignItems: "center" },
  badge: { position: "absolute", top: -6, right: 0 },
  title: { fontSize: 11 },
});
