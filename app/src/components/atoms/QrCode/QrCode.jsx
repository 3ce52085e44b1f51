import { View } from "react-native";
import Matrix from "react-native-qrcode-svg";

import { colors, space } from "../../../theme";

const QrCode = ({ value, label, size = 200 }) => (
  <View accessible role="img" aria-label={label}>
    <Matrix value={value} size={size} quietZone={space.wide} color={colors.night} backgroundColor={colors.card} />
  </View>
);

export default QrCode;
