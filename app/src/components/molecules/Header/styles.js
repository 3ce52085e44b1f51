import { StyleSheet } from "react-native";

import { centred, colors, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  content: { ...centred(), paddingHorizontal: space.card, paddingVertical: 12 },
  bar: { minHeight: sizes.touch },
  step: { flex: 1, height: 4, borderRadius: 2, backgroundColor: colors.frost },
  reached: { backgroundColor: colors.accent },
});
