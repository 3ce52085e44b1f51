import { StyleSheet } from "react-native";

import { colors, radii, sizes } from "../../../theme";

export const styles = StyleSheet.create({
  day: { height: sizes.touch, alignItems: "center", justifyContent: "center", borderRadius: radii.tile },
  today: { backgroundColor: colors.primary },
});
