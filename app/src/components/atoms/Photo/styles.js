import { StyleSheet } from "react-native";

import { colors } from "../../../theme";

export const styles = StyleSheet.create({
  photo: { backgroundColor: colors.tint },
});
