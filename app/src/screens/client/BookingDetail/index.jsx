import { isUpcoming } from "@citrine/core/appointments";

import { Card, Loaded, LookCard, Screen, Text, VisitLines } from "../../../components";
import { useCachedAppointment, useI18n, useNow } from "../../../hooks";
import BookAgainButton from "./BookAgainButton";
import BookingActions from "./BookingActions";
import BookingLinks from "./BookingLinks";
import RatingCard from "./RatingCard";
import StatusBanner from "./StatusBanner";
import VisitSummary from "./VisitSummary";

const NOT_FOUND = { error: { code: "not_found" } };

// The team can read an appointment too, but only its client gets it with its `business`.
const forClient = (query) => (query.currentData && !query.currentData.business ? NOT_FOUND : query);

const BookingDetail = ({ route }) => {
  const { t } = useI18n();
  const query = forClient(useCachedAppointment(route.params.appointmentId));
  const booking = query.currentData;
  const now = useNow();

  const footer =
    booking && isUpcoming(booking, now) ? (
      <BookingActions booking={booking} />
    ) : (
      booking?.business.bookable && <BookAgainButton booking={booking} />
    );

  return (
    <Screen title={t("bookings.title")} narrow footer={footer}>
      <Loaded query={query}>
        {() => (
          <>
            <VisitSummary {...booking} />
            <StatusBanner booking={booking} />
            {booking.mayRate ? <RatingCard booking={booking} /> : null}
            {booking.lookPhotoUrl ? <LookCard url={booking.lookPhotoUrl} /> : null}
            <VisitLines {...booking} />
            {booking.note ? (
              <Card>
                <Text variant="overline">{t("bookings.note")}</Text>
                <Text>{booking.note}</Text>
              </Card>
            ) : null}
            <BookingLinks booking={booking} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default BookingDetail;
