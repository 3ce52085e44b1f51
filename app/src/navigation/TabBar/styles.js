import { StyleSheet } from "react-native";

import { centred, colors, sizes } from "../../theme";

export const styles = StyleSheet.create({
  bar: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.card },
  tabs: centred(sizes.form),
  // A long name takes room from its neighbours rather than being cut.
  tab: { flexGrow: 1, minWidth: 58, height: 58, alignItems: "center", justifyContent: "center" },
  title: { fontSize: 11 },
});
