import { StyleSheet } from "react-native";

import { centred, colors, sizes } from "../../../theme";

export const styles = StyleSheet.create({
  disc: { width: 44, height: 44, borderRadius: 22, backgroundColor: colors.tint },
  line: { width: "80%", height: 12, borderRadius: 6, backgroundColor: colors.page },
  short: { width: "50%", backgroundColor: colors.tint },
  post: centred(sizes.form),
  photo: { aspectRatio: 1, borderRadius: 4, backgroundColor: colors.tint },
});
