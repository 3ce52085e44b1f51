import { StyleSheet } from "react-native";

import { space, tones } from "../../../theme";

export const styles = StyleSheet.create({
  bar: { flexWrap: "wrap", justifyContent: "center", padding: space.tight, backgroundColor: tones.warning.ground },
});
