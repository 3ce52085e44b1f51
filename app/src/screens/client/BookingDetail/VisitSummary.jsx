import { minutesBetween } from "@citrine/core/time";

import { Avatar, Card, Column, Pill, Row, StatusPill, Text, ZoneNote } from "../../../components";
import { useI18n } from "../../../hooks";
import { space } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import { styles } from "./styles";

/** When, where and with whom. A visit that is not booked yet has no `status`, and perhaps no `staffName`. */
const VisitSummary = ({ start, end, timezone, status, business, staffName, series }) => {
  const { t, format } = useI18n();
  const who =
    staffName === undefined ? t("book.anyone") : t("bookings.with", { name: staffName || t("common.deletedUser") });

  return (
    <Card>
      <Column gap={space.tight}>
        <Row spread wrap gap={space.tight} style={styles.summaryHeader}>
          <Column gap={space.hair} style={styles.schedule}>
            <Text variant="title">{format.moment(start, timezone)}</Text>
            <Text variant="muted">
              {joinDetails(format.timeRange({ start, end }, timezone), format.duration(minutesBetween(start, end)))}
            </Text>
            <ZoneNote timezone={timezone} />
          </Column>
          {status ? <StatusPill status={status} /> : null}
        </Row>
        {series ? <Pill icon="repeat" title={t("series.interval", { count: series.intervalWeeks })} /> : null}
      </Column>
      <Row>
        <Avatar name={business.name} url={business.pictureUrl} />
        <Column fill gap={0}>
          <Text variant="strong">{business.name || t("common.deletedBusiness")}</Text>
          <Text variant="small">{who}</Text>
        </Column>
      </Row>
    </Card>
  );
};

export default VisitSummary;
