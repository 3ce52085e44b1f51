import { StyleSheet } from "react-native";

import { centred, sizes, space } from "../../../theme";

export const styles = StyleSheet.create({
  state: { ...centred(sizes.dialog), paddingHorizontal: space.wide, paddingVertical: space.section, gap: space.card },
  action: centred(280),
});
