import { colors } from "../../../theme";
import Icon from "../Icon/Icon";

/** The tick or empty circle at the end of a selectable row or card. */
const SelectionMark = ({ selected }) => (
  <Icon
    name={selected ? "checkmark-circle" : "ellipse-outline"}
    size={24}
    color={selected ? colors.primary : colors.placeholder}
  />
);

export default SelectionMark;
