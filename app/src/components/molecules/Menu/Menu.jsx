import { colors } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import ListRow from "../ListRow/ListRow";
import Section from "../Section/Section";

/** `options` are `{value}` with a ListRow's props; false ones are left out. `selected` ticks one. */
const Menu = ({ options, selected, onChoose }) => (
  <Section>
    {options.filter(Boolean).map(({ value, ...row }) => (
      <ListRow
        key={String(value)}
        chevron={false}
        {...(selected !== undefined && { role: "radio", "aria-checked": value === selected })}
        trailing={value === selected ? <Icon name="checkmark-circle" size={22} color={colors.primary} /> : null}
        onPress={() => onChoose(value)}
        {...row}
      />
    ))}
  </Section>
);

export default Menu;
