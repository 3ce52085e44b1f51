import { lengthOf } from "@citrine/core/appointments";
import { capitalise } from "@citrine/core/format";

import { Card, Icon, Row, StatusPill, Text, ZoneNote } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";

const Fact = ({ icon, children }) => (
  <Row>
    <Icon name={icon} size={18} color={colors.muted} />
    <Text>{children}</Text>
  </Row>
);

const describeSeries = (t, { status, series: { intervalWeeks, followingCount } }) => {
  const position = followingCount > 0 ? t("series.following", { count: followingCount }) : t("series.last");
  return joinDetails(t("series.interval", { count: intervalWeeks }), status !== "cancelled" && position);
};

const WhenCard = ({ appointment }) => {
  const { t, format } = useI18n();
  const { start, timezone, status, staffName, cancelledBy, series } = appointment;
  const { durationMin, bufferMin } = lengthOf(appointment);
  const cleanUp = bufferMin > 0 && t("appointment.thenCleanUp", { duration: format.duration(bufferMin) });

  return (
    <Card>
      <Row spread wrap>
        <Text variant="title">{format.timeRange(appointment, timezone)}</Text>
        <StatusPill status={status} />
      </Row>
      <Fact icon="calendar-outline">
        {capitalise(`${format.weekday(start, timezone)} ${format.fullDate(start, timezone)}`)}
      </Fact>
      <Fact icon="time-outline">{joinDetails(format.duration(durationMin), cleanUp)}</Fact>
      <Fact icon="people-outline">{t("bookings.with", { name: staffName || t("common.deletedUser") })}</Fact>
      {series ? <Fact icon="repeat">{describeSeries(t, appointment)}</Fact> : null}
      {cancelledBy ? <Fact icon="ban">{t(`appointment.cancelledBy.${cancelledBy}`)}</Fact> : null}
      <ZoneNote timezone={timezone} />
    </Card>
  );
};

export default WhenCard;
