import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  buttons: { paddingHorizontal: space.card, paddingBottom: space.card },
});
