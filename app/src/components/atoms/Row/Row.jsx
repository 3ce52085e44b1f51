import { View } from "react-native";

import { space } from "../../../theme";
import { styles } from "./styles";

/** Lays its children side by side. `fill` takes the room left in its own parent; `spread` pushes them apart. */
const Row = ({ gap = space.gap, rowGap = gap, fill, spread, wrap, style, ...props }) => (
  <View
    style={[styles.row, { gap, rowGap }, fill && styles.fill, spread && styles.spread, wrap && styles.wrap, style]}
    {...props}
  />
);

export default Row;
