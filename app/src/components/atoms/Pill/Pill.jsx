import { View } from "react-native";

import { tones } from "../../../theme";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import { styles } from "./styles";

/** A state as an icon and a word, never by colour alone. */
const Pill = ({ title, icon, tone = "info" }) => (
  <View style={styles.holder}>
    <View style={[styles.pill, { backgroundColor: tones[tone].ground }]}>
      <Icon name={icon} size={13} color={tones[tone].ink} />
      <Text variant="label" color={tones[tone].ink}>
        {title}
      </Text>
    </View>
  </View>
);

export default Pill;
