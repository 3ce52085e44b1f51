import { StyleSheet } from "react-native";

import { sizes } from "../../../theme";

// Six keys of 44 fit across the narrowest phone.
export const KEY_GAP = 4;

export const styles = StyleSheet.create({
  key: { minHeight: sizes.touch, paddingHorizontal: 0 },
});
