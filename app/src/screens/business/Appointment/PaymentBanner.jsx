import { toCents } from "@citrine/core/money";
import { useNavigation } from "@react-navigation/native";

import { Banner } from "../../../components";
import { useI18n } from "../../../hooks";

/** Where a visit's payment stands, for its owner. It leads to taking the payment, or more of it. */
const PaymentBanner = ({ appointment: { id, paid, currency, awaitsPayment, noCharge } }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const onPress = () => navigation.navigate("CashEntry", { appointmentId: id });

  if (awaitsPayment)
    return <Banner tone="warning" icon="hourglass" title={t("cash.awaiting.title")} onPress={onPress} />;
  if (noCharge) return <Banner icon="gift" title={t("cash.noCharge.action")} onPress={onPress} />;
  if (toCents(paid) === 0) return null;
  return <Banner tone="success" title={t("cash.paid", { amount: format.money(paid, currency) })} onPress={onPress} />;
};

export default PaymentBanner;
