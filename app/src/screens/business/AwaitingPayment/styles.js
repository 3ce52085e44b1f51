import { StyleSheet } from "react-native";

import { space } from "../../../theme";

export const styles = StyleSheet.create({
  actions: { paddingHorizontal: space.card, paddingBottom: space.card },
});
