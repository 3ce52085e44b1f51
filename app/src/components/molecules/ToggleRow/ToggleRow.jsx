import Toggle from "../../atoms/Toggle/Toggle";
import ListRow from "../ListRow/ListRow";

/** A disabled row dims only its switch, because its `detail` may say why it is disabled. */
const ToggleRow = ({ value, onChange, ...row }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    chevron={false}
    dimmed={false}
    trailing={<Toggle on={value} disabled={row.disabled} />}
    onPress={() => onChange(!value)}
    {...row}
  />
);

export default ToggleRow;
