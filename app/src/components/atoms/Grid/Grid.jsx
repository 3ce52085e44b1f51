import { Children } from "react";
import { View } from "react-native";

import { space } from "../../../theme";
import { styles } from "./styles";

/** Lays its children out in equal columns. */
const Grid = ({ columns, gap = space.gap, children, ...props }) => (
  <View style={[styles.grid, { margin: -gap / 2 }]} {...props}>
    {Children.toArray(children).map((child) => (
      // Rounded down, or the last cell of a row can wrap.
      <View key={child.key} style={{ width: `${Math.floor(10_000 / columns - 1) / 100}%`, padding: gap / 2 }}>
        {child}
      </View>
    ))}
  </View>
);

export default Grid;
