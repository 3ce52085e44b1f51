import { displayPhone } from "@citrine/core/contact";

import { EmptyState } from "../../../components";
import { useCall, useI18n } from "../../../hooks";

/** For when nothing can be booked in the app. */
const CallInstead = ({ title, phone }) => {
  const { t } = useI18n();
  const call = useCall();
  const action = {
    title: t("bookings.callNumber", { phone: displayPhone(phone) }),
    icon: "call-outline",
    onPress: () => call(phone),
  };
  return <EmptyState icon="calendar-outline" title={title} action={action} />;
};

export default CallInstead;
