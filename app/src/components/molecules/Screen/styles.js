import { StyleSheet } from "react-native";

import { centred, colors, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.page },
  body: { flex: 1 },
  content: { ...centred(), flexGrow: 1, padding: space.card, gap: space.card },
  narrow: centred(sizes.form),
  footer: { borderTopWidth: 1, borderTopColor: colors.rule, backgroundColor: colors.card },
  footerContent: { paddingHorizontal: space.card, paddingVertical: 12 },
});
