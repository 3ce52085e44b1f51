import { View } from "react-native";

import { tones } from "../../../theme";
import Icon from "../Icon/Icon";
import { styles } from "./styles";

const IconDisc = ({ icon, tone = "info", size = 72 }) => (
  <View
    style={[styles.disc, { width: size, height: size, borderRadius: size / 2, backgroundColor: tones[tone].ground }]}
  >
    <Icon name={icon} size={size / 2} color={tones[tone].ink} />
  </View>
);

export default IconDisc;
