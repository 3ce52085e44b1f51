import { CHANGE_CUTOFF_HOURS, clientMayChange } from "@citrine/core/appointments";
import { displayPhone } from "@citrine/core/contact";
import { wordMoment } from "@citrine/core/notices/wording";
import { useNavigation } from "@react-navigation/native";

import { useSetStatusMutation } from "../../../api/appointments";
import { Banner, Button, Row } from "../../../components";
import { useAction, useCall, useI18n, useIsOnline, useNow, useOverlays } from "../../../hooks";

/** Cancel and Reschedule. Once it is too late for them, the phone number is the way. */
const BookingActions = ({ booking }) => {
  const { id: appointmentId, business, start, timezone } = booking;
  const navigation = useNavigation();
  const { t, locale } = useI18n();
  const { confirm } = useOverlays();
  const call = useCall();
  const isOnline = useIsOnline();
  const inTime = clientMayChange(booking, useNow());
  const [setStatus, { isLoading }] = useSetStatusMutation();

  const [cancel] = useAction(async () => {
    const agreed = await confirm({
      tone: "danger",
      icon: "calendar-clear-outline",
      title: t("bookings.cancel.title"),
      message: t("bookings.timeGivenUp", { business: business.name, when: wordMoment(locale, start, timezone) }),
      yes: t("bookings.cancel.yes"),
      no: t("bookings.keep"),
    });
    if (agreed) await setStatus({ appointmentId, status: "cancelled" }).unwrap();
  });

  const disabled = !inTime || !isOnline;
  return (
    <>
      {inTime ? null : (
        <Banner
          tone="warning"
          icon="call"
          title={t("bookings.callNumber", { phone: displayPhone(business.phone) })}
          message={t("bookings.tooLate", { hours: CHANGE_CUTOFF_HOURS })}
          onPress={() => call(business.phone)}
        />
      )}
      <Row>
        <Button
          fill
          variant="outline"
          title={t("common.cancel")}
          busy={isLoading}
          disabled={disabled}
          onPress={cancel}
        />
        <Button
          fill
          title={t("bookings.reschedule")}
          disabled={disabled}
          onPress={() => navigation.navigate("Reschedule", { appointmentId })}
        />
      </Row>
    </>
  );
};

export default BookingActions;
