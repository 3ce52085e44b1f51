import { StyleSheet } from "react-native";

import { centred, colors, sizes, space } from "../../../theme";

const tapZone = { position: "absolute", top: 0, bottom: 0 };

export const styles = StyleSheet.create({
  screen: { flex: 1, backgroundColor: colors.night },
  slide: { ...centred(sizes.content), flex: 1 },
  panel: { paddingHorizontal: space.card, paddingVertical: space.gap },
  progressTrack: { flex: 1, height: 3, borderRadius: 2, overflow: "hidden", backgroundColor: colors.frost },
  progressFill: { flex: 1, transformOrigin: "left", backgroundColor: colors.accent },
  stage: { flex: 1, alignItems: "center", justifyContent: "center" },
  photo: { backgroundColor: colors.night },
  preloadedPhoto: { position: "absolute", width: 1, height: 1, opacity: 0 },
  previousZone: { ...tapZone, left: 0, width: "30%" },
  nextZone: { ...tapZone, right: 0, width: "70%" },
});
