import { StyleSheet } from "react-native";

import { centred, radii, shadows, sizes, space } from "../theme";

export const styles = StyleSheet.create({
  app: { flex: 1, overflow: "hidden" },
  dialog: { margin: space.wide },
  sheet: { margin: 0 },
  leaving: { pointerEvents: "none" },
  toastLane: { position: "absolute", left: space.card, right: space.card, pointerEvents: "none" },
  toast: { ...centred(sizes.dialog), borderRadius: radii.tile, ...shadows.raised },
});
