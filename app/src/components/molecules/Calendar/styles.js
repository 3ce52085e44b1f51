import { StyleSheet } from "react-native";

import { colors, radii, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  calendar: { padding: space.tight, gap: space.hair },
  day: { height: sizes.touch, alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
  today: { backgroundColor: colors.tint },
  selected: { backgroundColor: colors.primary },
});
