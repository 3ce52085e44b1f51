import { StyleSheet } from "react-native";

import { sizes } from "../../../theme";

export const styles = StyleSheet.create({
  star: { width: sizes.control, height: sizes.control, alignItems: "center", justifyContent: "center" },
});
