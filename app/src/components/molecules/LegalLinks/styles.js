import { StyleSheet } from "react-native";

import { sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  links: { justifyContent: "center" },
  link: { flexShrink: 1, minHeight: sizes.touch, padding: space.gap, justifyContent: "center" },
});
