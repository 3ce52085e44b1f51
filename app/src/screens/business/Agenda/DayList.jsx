import { visitName } from "@citrine/core/appointments";

import { Avatar, EmptyState, ListCard, PagedList, Row, StatusPill, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

/** The day's appointments in order, cancelled ones too. It suits large text and screen readers. */
const DayList = ({ query, onOpen, onAdd }) => {
  const { t, format, wordClient } = useI18n();
  return (
    <PagedList
      query={query}
      renderItem={(appointment) => (
        <ListCard
          leading={<Avatar name={appointment.clientName} />}
          title={wordClient(appointment)}
          detail={joinDetails(visitName(appointment.lines), appointment.staffName)}
          onPress={() => onOpen(appointment)}
        >
          <Row spread wrap>
            <Text variant="strong">{format.timeRange(appointment, appointment.timezone)}</Text>
            <StatusPill status={appointment.status} />
          </Row>
        </ListCard>
      )}
      empty={
        <EmptyState
          icon="calendar-outline"
          title={t("agenda.emptyDay")}
          action={onAdd && { title: t("agenda.add"), onPress: onAdd }}
        />
      }
    />
  );
};

export default DayList;
