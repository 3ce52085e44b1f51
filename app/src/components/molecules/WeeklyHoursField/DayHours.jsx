import { capitalise } from "@citrine/core/format";
import { INTERVALS_PER_DAY } from "@citrine/core/schemas/team";

import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { intervalAfter, wordIntervals } from "../../../utils/week";
import Button from "../../atoms/Button/Button";
import Column from "../../atoms/Column/Column";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Toggle from "../../atoms/Toggle/Toggle";
import Touchable from "../../atoms/Touchable/Touchable";
import Interval from "./Interval";
import { styles } from "./styles";

const DayHours = ({ day, intervals, unfolded, onUnfold, onToggle, onChange, onCopy }) => {
  const { t, format } = useI18n();
  const name = capitalise(format.weekdayName(day));
  const works = intervals.length > 0;
  const expanded = works && (unfolded || intervals.some(({ error }) => error));
  const replace = (old, ...others) => onChange(intervals.flatMap((each) => (each === old ? others : each)));

  return (
    <>
      <Row gap={0}>
        <Touchable aria-expanded={expanded} style={styles.summary} onPress={works ? onUnfold : onToggle}>
          <Column fill gap={0}>
            <Text variant="strong">{name}</Text>
            <Text variant="small">{works ? wordIntervals(intervals) : t("hours.dayOff")}</Text>
          </Column>
          {works ? <Icon name={expanded ? "chevron-up" : "chevron-down"} size={18} color={colors.muted} /> : null}
        </Touchable>
        <Touchable role="switch" aria-checked={works} label={name} style={styles.switch} onPress={onToggle}>
          <Toggle on={works} />
        </Touchable>
      </Row>
      {expanded ? (
        <Column style={styles.editor}>
          {intervals.map((interval, index) => (
            <Interval
              key={index}
              interval={interval}
              onChange={(changed) => replace(interval, changed)}
              onRemove={() => replace(interval)}
            />
          ))}
          <Row wrap spread gap={0}>
            <Button
              variant="link"
              icon="add"
              title={t("hours.add")}
              disabled={intervals.length >= INTERVALS_PER_DAY}
              onPress={() => onChange([...intervals, intervalAfter(intervals.at(-1))])}
            />
            <Button variant="link" icon="copy-outline" title={t("hours.copy")} onPress={onCopy} />
          </Row>
        </Column>
      ) : null}
    </>
  );
};

export default DayHours;
