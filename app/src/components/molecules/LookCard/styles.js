import { StyleSheet } from "react-native";

import { colors, radii } from "../../../theme";

export const styles = StyleSheet.create({
  thumbnail: { width: 72, height: 72, borderRadius: radii.tile },
  enlarged: { width: "100%", aspectRatio: 4 / 5, borderRadius: radii.card, backgroundColor: colors.night },
});
