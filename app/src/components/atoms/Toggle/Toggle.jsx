import { View } from "react-native";

import { styles } from "./styles";

/** How a switch looks. The row that holds it takes the tap, so the whole row is the target. */
const Toggle = ({ on }) => (
  <View style={[styles.track, on && styles.on]}>
    <View style={styles.thumb} />
  </View>
);

export default Toggle;
