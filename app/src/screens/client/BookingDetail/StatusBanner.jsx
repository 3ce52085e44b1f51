import { Banner } from "../../../components";
import { useI18n } from "../../../hooks";

/** What a pending or cancelled booking means for its client. */
const StatusBanner = ({ booking: { status, cancelledBy } }) => {
  const { t } = useI18n();
  if (status === "pending") return <Banner tone="warning" icon="hourglass" message={t("bookings.awaitsApproval")} />;
  return cancelledBy ? <Banner message={t(`bookings.cancelledBy.${cancelledBy}`)} /> : null;
};

export default StatusBanner;
