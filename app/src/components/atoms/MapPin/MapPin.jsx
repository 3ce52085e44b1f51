import { View } from "react-native";

import { colors } from "../../../theme";
import Icon from "../Icon/Icon";
import { styles } from "./styles";

const MapPin = ({ icon, selected }) => (
  <View style={[styles.pin, selected && styles.selected]}>
    <Icon name={icon} size={16} color={selected ? colors.night : colors.inverse} />
  </View>
);

export default MapPin;
