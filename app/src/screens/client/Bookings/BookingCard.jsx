import { visitName } from "@citrine/core/appointments";

import { Avatar, Button, ListCard, Row, StatusPill, Text, ZoneNote } from "../../../components";
import { useI18n } from "../../../hooks";
import BookAgainButton from "../BookingDetail/BookAgainButton";

const BookingCard = ({ booking, isPast, onPress }) => {
  const { t, format } = useI18n();
  const { business, lines, staffName, mayRate, stars } = booking;

  const actions = isPast && business.bookable && (
    <>
      {mayRate && !stars ? (
        <Button variant="link" icon="star-outline" title={t("bookings.rating.prompt")} onPress={onPress} />
      ) : null}
      <BookAgainButton booking={booking} variant="outline" fill />
    </>
  );

  return (
    <ListCard
      leading={<Avatar name={business.name} url={business.pictureUrl} size={48} square />}
      title={format.moment(booking.start, booking.timezone)}
      actions={actions}
      onPress={onPress}
    >
      <Text variant="strong" lines={1}>
        {business.name || t("common.deletedBusiness")}
      </Text>
      <Text variant="small" lines={2}>
        {t("bookings.serviceWith", { service: visitName(lines), name: staffName || t("common.deletedUser") })}
      </Text>
      <ZoneNote timezone={booking.timezone} />
      <Row spread wrap rowGap={3}>
        <StatusPill status={booking.status} />
        <Text variant="money">{format.money(booking.price, booking.currency)}</Text>
      </Row>
    </ListCard>
  );
};

export default BookingCard;
