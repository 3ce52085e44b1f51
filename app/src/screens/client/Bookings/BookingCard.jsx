import { visitName } from "@citrine/core/appointments";

import { Avatar, ListCard, Row, StatusPill, Text } from "../../../components";
import { useI18n } from "../../../hooks";

const BookingCard = ({ booking, onPress }) => {
  const { t, format } = useI18n();
  const { business, lines, staffName } = booking;
  return (
    <ListCard
      leading={<Avatar name={business.name} url={business.pictureUrl} size={64} square />}
      title={format.moment(booking.start, booking.timezone)}
      onPress={onPress}
    >
      <Text variant="strong" lines={1}>
        {business.name}
      </Text>
      <Text variant="small" lines={2}>
        {t("bookings.serviceWith", { service: visitName(lines), name: staffName || t("common.deletedUser") })}
      </Text>
      <Row spread wrap>
        <StatusPill status={booking.status} />
        <Text variant="money">{format.money(booking.price, booking.currency)}</Text>
      </Row>
    </ListCard>
  );
};

export default BookingCard;
