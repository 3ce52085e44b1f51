import { colors } from "../../../theme";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

/** With `selected` it is one of a set of choices ("radio", or `role="checkbox"`); without, a small button. */
const Chip = ({ title, icon, selected, role = selected === undefined ? "button" : "radio", ...props }) => {
  const ink = selected ? colors.inverse : colors.body;
  return (
    <Touchable role={role} aria-checked={selected} style={[styles.chip, selected && styles.selected]} {...props}>
      {icon ? <Icon name={icon} size={16} color={ink} /> : null}
      <Text color={ink} lines={1} style={styles.title}>
        {title}
      </Text>
    </Touchable>
  );
};

export default Chip;
