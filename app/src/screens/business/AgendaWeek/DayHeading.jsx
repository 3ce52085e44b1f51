import { capitalise } from "@citrine/core/format";
import { useNavigation } from "@react-navigation/native";

import { Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

const DayHeading = ({ date, isToday }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const textProps = { color: isToday ? colors.inverse : undefined, lines: 1, maxFontSizeMultiplier: 1.15 };
  const openDay = () => navigation.popTo("Home", { screen: "Agenda", params: { date: isToday ? null : date } });

  return (
    <Touchable
      label={t("agendaWeek.openDay", { day: format.day(date) })}
      onPress={openDay}
      style={[styles.day, isToday && styles.today]}
    >
      <Text variant="small" {...textProps}>
        {capitalise(format.shortWeekday(date))}
      </Text>
      <Text variant="strong" {...textProps}>
        {format.dayOfMonth(date)}
      </Text>
    </Touchable>
  );
};

export default DayHeading;
