import { colors } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import Field from "../Field/Field";
import { styles } from "./styles";

/** A field whose `value` is chosen somewhere else, such as in a sheet. */
const PickerField = ({ label, value, placeholder, icon, disabled, onPress, ...field }) => (
  <Field label={label} {...field}>
    <Touchable
      label={`${label}: ${value || placeholder}`}
      disabled={disabled}
      onPress={onPress}
      style={[styles.box, field.error && styles.invalid]}
    >
      {icon ? <Icon name={icon} size={18} color={colors.muted} /> : null}
      <Text color={value ? colors.body : colors.placeholder} lines={2} style={styles.value}>
        {value || placeholder}
      </Text>
      <Icon name="chevron-down" size={16} color={colors.muted} />
    </Touchable>
  </Field>
);

export default PickerField;
