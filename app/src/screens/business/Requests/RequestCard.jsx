import { visitName } from "@citrine/core/appointments";

import { Avatar, Card, ListRow, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import RequestButtons from "../Appointment/RequestButtons";
import { styles } from "./styles";

const RequestCard = ({ request, onOpen }) => {
  const { t, format, wordClient } = useI18n();
  const { clientName, lines, staffName, price, currency, start, timezone, note } = request;
  return (
    <Card edge flush style={styles.card} role="group" aria-label={wordClient(request)}>
      <ListRow leading={<Avatar name={clientName} />} title={wordClient(request)} onPress={onOpen}>
        <Text variant="heading">{format.moment(start, timezone)}</Text>
        <Text variant="small" lines={3}>
          {joinDetails(format.money(price, currency), visitName(lines), staffName)}
        </Text>
        {note ? (
          <Text variant="small" lines={2}>
            {t("agenda.quotedNote", { note })}
          </Text>
        ) : null}
      </ListRow>
      <RequestButtons appointment={request} style={styles.buttons} />
    </Card>
  );
};

export default RequestCard;
