import Toggle from "../../atoms/Toggle/Toggle";
import ListRow from "../ListRow/ListRow";

const ToggleRow = ({ value, onChange, ...row }) => (
  <ListRow
    role="switch"
    aria-checked={value}
    chevron={false}
    trailing={<Toggle on={value} disabled={row.disabled} />}
    onPress={() => onChange(!value)}
    {...row}
  />
);

export default ToggleRow;
