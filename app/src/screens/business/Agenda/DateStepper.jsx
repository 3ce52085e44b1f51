import { capitalise } from "@citrine/core/format";
import { addDays, listWeekDates } from "@citrine/core/time";

import { Calendar, Icon, IconButton, Row, Text, Touchable } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

const getYear = (date) => date.slice(0, 4);

const formatDay = (format, [date], today) => {
  const day = getYear(date) === getYear(today) ? format.day(date) : `${format.weekday(date)} ${format.fullDate(date)}`;
  return capitalise([format.nearbyDay(date, today), day].filter(Boolean).join(", "));
};

const formatWeek = (format, dates, today) => {
  const range = `${format.shortDate(dates[0])} – ${format.shortDate(dates.at(-1))}`;
  const year = getYear(dates.at(-1));
  return year === getYear(today) ? range : `${range} ${year}`;
};

const UNITS = {
  day: {
    listDates: (date) => [date],
    formatTitle: formatDay,
    previousKey: "agenda.previousDay",
    nextKey: "agenda.nextDay",
  },
  week: {
    listDates: listWeekDates,
    formatTitle: formatWeek,
    previousKey: "agendaWeek.previous",
    nextKey: "agendaWeek.next",
  },
};

/** Changes `date` by one `unit` ("day" or "week"), to today, or through a calendar. */
const DateStepper = ({ unit, date, today, onChange }) => {
  const { t, format } = useI18n();
  const { sheet } = useOverlays();
  const { listDates, formatTitle, previousKey, nextKey } = UNITS[unit];
  const dates = listDates(date);
  const title = formatTitle(format, dates, today);

  const pickDate = async () => {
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
        label={t(previousKey)}
        onPress={() => onChange(addDays(date, -dates.length))}
      />
      <Touchable label={`${title}. ${t("agenda.pickDate")}`} onPress={pickDate} style={styles.date}>
        <Text variant="strong" color={colors.inverse} centered maxFontSizeMultiplier={1.4}>
          {title}
        </Text>
        <Icon name="chevron-down" size={14} color={colors.inverse} />
      </Touchable>
      {dates.includes(today) ? null : (
        <IconButton onDark icon="today-outline" label={t("agenda.goToToday")} onPress={() => onChange(today)} />
      )}
      <IconButton
        onDark
        icon="chevron-forward"
        label={t(nextKey)}
        onPress={() => onChange(addDays(date, dates.length))}
      />
    </Row>
  );
};

export default DateStepper;
