import { View } from "react-native";

import { space } from "../../../theme";
import { styles } from "./styles";

/** Stacks its children. `fill` takes the room left in its own parent. */
const Column = ({ gap = space.gap, fill, centered, style, ...props }) => (
  <View style={[{ gap }, fill && styles.fill, centered && styles.centered, style]} {...props} />
);

export default Column;
