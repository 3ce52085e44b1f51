import { BOOKING_HORIZON_DAYS } from "@citrine/core/slots";

import { EmptyState } from "../../../components";
import { useI18n } from "../../../hooks";
import CallInstead from "./CallInstead";
import { hasSlots } from "./useFreeTimes";

/** A full or closed day, and the way to a free one: the next, or else the last before it. */
const NoTimes = ({ days, date, phone, onPick }) => {
  const { t, format } = useI18n();
  const freeDays = days.filter(hasSlots);
  if (freeDays.length === 0) {
    return <CallInstead title={t("book.nothingFree", { days: BOOKING_HORIZON_DAYS })} phone={phone} />;
  }

  const { open } = days.find((day) => day.date === date);
  const nearest = freeDays.find((day) => day.date > date) ?? freeDays.at(-1);
  return (
    <EmptyState
      icon={open ? "hourglass-outline" : "moon-outline"}
      title={t(open ? "book.dayIsFull" : "book.dayIsClosed")}
      action={{
        title: t("book.seeDay", { day: format.day(nearest.date) }),
        variant: "outline",
        onPress: () => onPick(nearest.date),
      }}
    />
  );
};

export default NoTimes;
