import { addressLine } from "@citrine/core/address";
import { displayPhone } from "@citrine/core/contact";
import { dateIn, toMs } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useCall, useDirections, useI18n, useNow, useShareDownload } from "../../../hooks";

/** The ways to the business, and into the client's own calendar. A business that has left has neither street nor phone. */
const BookingLinks = ({ booking: { id, business, status, start, end, timezone } }) => {
  const navigation = useNavigation();
  const { t } = useI18n();
  const call = useCall();
  const openDirections = useDirections();
  const [share, sharing] = useShareDownload();
  const isAhead = useNow() < toMs(end);

  const shareCalendarFile = () =>
    share({ path: `/appointments/${id}/calendar.ics`, name: `citrine-${dateIn(timezone, start)}.ics` });

  return (
    <Section>
      {isAhead ? (
        <ListRow
          icon="calendar-outline"
          title={t(status === "cancelled" ? "bookings.updateCalendar" : "bookings.addToCalendar")}
          disabled={sharing}
          onPress={shareCalendarFile}
        />
      ) : null}
      {business.address ? (
        <ListRow
          icon="navigate-outline"
          title={t("bookings.directions")}
          detail={addressLine(business)}
          onPress={() => openDirections(business.point)}
        />
      ) : null}
      {!business.address && status === "pending" ? (
        <ListRow icon="lock-closed-outline" title={t("bookings.addressLater")} detail={business.locality} />
      ) : null}
      {business.phone ? (
        <ListRow
          icon="call-outline"
          title={t("bookings.call")}
          detail={displayPhone(business.phone)}
          onPress={() => call(business.phone)}
        />
      ) : null}
      {business.bookable ? (
        <ListRow
          icon="storefront-outline"
          title={t("bookings.seeProfile")}
          onPress={() => navigation.navigate("BusinessProfile", { businessId: business.id })}
        />
      ) : null}
    </Section>
  );
};

export default BookingLinks;
