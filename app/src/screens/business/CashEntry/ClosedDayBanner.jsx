import { Banner } from "../../../components";
import { useI18n } from "../../../hooks";
import { useCashDay } from "../Cash/useCashDay";
import { useReopen } from "../Cash/useReopen";

/** Lets a closed day be reopened without leaving the form. */
const ClosedDayBanner = ({ business, dayKey, form }) => {
  const { t } = useI18n();
  const day = useCashDay(business, dayKey).currentData;
  const [askToReopen] = useReopen(day);
  if (!day?.closed) return null;
  return (
    <Banner
      tone="warning"
      icon="lock-closed"
      title={t("cash.refused")}
      message={t("cash.reopen.action")}
      onPress={() => askToReopen({ onReopened: () => form.clearErrors("root") })}
    />
  );
};

export default ClosedDayBanner;
