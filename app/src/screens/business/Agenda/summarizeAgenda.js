import { joinDetails } from "../../../utils/joinDetails";

/** "8 bookings · 1 cancelled". */
export const summarizeAgenda = (t, { items }) => {
  const cancelledCount = items.filter(({ status }) => status === "cancelled").length;
  return joinDetails(
    t("agenda.appointmentCount", { count: items.length - cancelledCount }),
    cancelledCount > 0 && t("agenda.cancelledCount", { count: cancelledCount }),
  );
};
