import { View } from "react-native";

import { styles } from "./styles";

/** How a switch looks. The row that holds it takes the tap, so the whole row is the target. */
const Toggle = ({ on, disabled }) => (
  <View style={[styles.track, on && styles.on, disabled && styles.disabled]}>
    <View style={styles.thumb} />
  </View>
);

export default Toggle;
