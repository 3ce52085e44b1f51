import { colors } from "../../../theme";
import Badge from "../Badge/Badge";
import Icon from "../Icon/Icon";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

/** A round button. `onDark` is the kind that sits in a header. */
const IconButton = ({ icon, label, onDark, color = onDark ? colors.inverse : colors.title, badge, ...props }) => (
  <Touchable label={label} style={[styles.button, onDark && styles.onDark]} {...props}>
    <Icon name={icon} size={22} color={color} />
    <Badge count={badge} style={styles.badge} />
  </Touchable>
);

export default IconButton;
