import { capitalise } from "@citrine/core/format";
import { addDays } from "@citrine/core/time";

import { Calendar, Icon, IconButton, Row, Text, Touchable } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

const yearOf = (date) => date.slice(0, 4);

const DayStepper = ({ date, today, onChange }) => {
  const { t, format } = useI18n();
  const { sheet } = useOverlays();
  const day = yearOf(date) === yearOf(today) ? format.day(date) : `${format.weekday(date)} ${format.fullDate(date)}`;
  const title = capitalise([format.nearbyDay(date, today), day].filter(Boolean).join(", "));

  const pick = async () => {
    const picked = await sheet(t("agenda.pickDate"), (answer) => (
      <Calendar value={date} today={today} onPick={answer} />
    ));
    if (picked) onChange(picked);
  };

  return (
    <Row>
      <IconButton
        onDark
        icon="chevron-back"
        label={t("agenda.previousDay")}
        onPress={() => onChange(addDays(date, -1))}
      />
      <Touchable label={`${title}. ${t("agenda.pickDate")}`} onPress={pick} style={styles.date}>
        <Text variant="strong" color={colors.inverse} centered maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Icon name="chevron-down" size={14} color={colors.inverse} />
      </Touchable>
      {date === today ? null : (
        <IconButton onDark icon="today-outline" label={t("agenda.goToToday")} onPress={() => onChange(today)} />
      )}
      <IconButton
        onDark
        icon="chevron-forward"
        label={t("agenda.nextDay")}
        onPress={() => onChange(addDays(date, 1))}
      />
    </Row>
  );
};

export default DayStepper;
