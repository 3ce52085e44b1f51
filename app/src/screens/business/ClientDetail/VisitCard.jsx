import { visitName } from "@citrine/core/appointments";
import { useNavigation } from "@react-navigation/native";

import { ListCard, Row, StatusPill, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const VisitCard = ({ visit: { id, start, timezone, lines, staffName, status, spent, currency } }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  return (
    <ListCard
      title={format.fullDate(start, timezone)}
      detail={joinDetails(
        format.time(start, timezone),
        t("bookings.serviceWith", { service: visitName(lines), name: staffName || t("common.deletedUser") }),
      )}
      onPress={() => navigation.navigate("Appointment", { appointmentId: id })}
    >
      <Row spread wrap>
        <StatusPill status={status} />
        {spent ? <Text variant="money">{format.money(spent, currency)}</Text> : null}
      </Row>
    </ListCard>
  );
};

export default VisitCard;
