import { StyleSheet } from "react-native";

import { radii, space } from "../../../theme";

export const styles = StyleSheet.create({
  logo: { width: 84, height: 84, marginTop: space.gap, borderRadius: radii.chip },
});
