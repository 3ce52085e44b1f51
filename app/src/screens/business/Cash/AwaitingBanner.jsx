import { useNavigation } from "@react-navigation/native";

import { Banner } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const AwaitingBanner = ({ day }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { count, amount } = day.awaitingPayment;
  if (count === 0) return null;
  return (
    <Banner
      tone="warning"
      icon="hourglass"
      title={t("cash.awaiting.title")}
      message={joinDetails(t("cash.awaiting.visits", { count }), format.money(amount, day.currency))}
      onPress={() => navigation.navigate("AwaitingPayment")}
    />
  );
};

export default AwaitingBanner;
