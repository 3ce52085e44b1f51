import { StyleSheet } from "react-native";

import { colors } from "../../theme";

export const circleLook = { strokeWidth: 1, strokeColor: colors.primary, fillColor: `${colors.primary}1f` };

export const styles = StyleSheet.create({
  centerDot: {
    width: 16,
    height: 16,
    borderRadius: 8,
    borderWidth: 3,
    borderColor: colors.card,
    backgroundColor: colors.money,
  },
});
