import { StyleSheet } from "react-native";

import { centred, space } from "../../../theme";

export const styles = StyleSheet.create({
  content: { ...centred(), flexGrow: 1 },
  more: { padding: space.card },
});
