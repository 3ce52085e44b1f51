import { colors } from "../../../theme";
import Icon from "../Icon/Icon";
import Text from "../Text/Text";
import Touchable from "../Touchable/Touchable";
import { styles } from "./styles";

/** A boxed choice, such as a time or a payment method. Without `selected` it is a button. */
const Tile = ({
  title,
  icon,
  selected,
  role = selected === undefined ? "button" : "radio",
  style,
  children,
  ...props
}) => (
  <Touchable role={role} aria-checked={selected} style={[styles.tile, selected && styles.selected, style]} {...props}>
    {icon ? <Icon name={icon} size={22} color={selected ? colors.title : colors.muted} /> : null}
    {title ? (
      <Text variant="strong" color={selected ? colors.title : colors.body} centered>
        {title}
      </Text>
    ) : null}
    {children}
  </Touchable>
);

export default Tile;
