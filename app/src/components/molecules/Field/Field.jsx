import { useAnnouncement, useI18n } from "../../../hooks";
import { colors, space } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import Column from "../../atoms/Column/Column";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** A label above a control, and its `hint` or its `error` code under it. */
const Field = ({ label, hint, error, fill, children }) => {
  const { wordFieldError } = useI18n();
  useAnnouncement(error && joinDetails(label, wordFieldError(error)));

  return (
    <Column gap={space.tight} fill={fill} style={fill && styles.fill}>
      {label ? <Text variant="label">{label}</Text> : null}
      {children}
      {error ? (
        <Text role="alert" variant="small" color={colors.danger}>
          {wordFieldError(error)}
        </Text>
      ) : null}
      {hint && !error ? <Text variant="small">{hint}</Text> : null}
    </Column>
  );
};

export default Field;
