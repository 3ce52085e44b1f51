import { useI18n } from "../../../hooks";
import { colors, space } from "../../../theme";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Field from "../Field/Field";
import TimeField from "../TimeField/TimeField";
import { styles } from "./styles";

const MIDNIGHT = "00:00";

const Interval = ({ interval: { start, end, error }, onChange, onRemove }) => {
  const { t } = useI18n();
  const endsNextDay = end < start && end !== MIDNIGHT;

  return (
    <Field error={error} hint={endsNextDay && t("hours.nextDay", { end })}>
      <Row gap={space.tight} style={styles.interval}>
        <TimeField
          fill
          icon={null}
          label={t("hours.from")}
          value={start}
          onChange={(time) => onChange({ start: time, end })}
        />
        <TimeField
          fill
          icon={null}
          label={t("hours.until")}
          value={end}
          onChange={(time) => onChange({ start, end: time })}
        />
        <IconButton
          icon="trash-outline"
          color={colors.muted}
          label={t("hours.remove", { start, end })}
          onPress={onRemove}
        />
      </Row>
    </Field>
  );
};

export default Interval;
