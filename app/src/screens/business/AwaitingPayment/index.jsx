import { useAwaitingPaymentInfiniteQuery } from "../../../api/cash";
import { EmptyState, PagedList, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import UnpaidVisit from "./UnpaidVisit";

const AwaitingPayment = ({ navigation }) => {
  const { t } = useI18n();
  const visits = useAwaitingPaymentInfiniteQuery(useWorkplace().businessId);

  return (
    <Screen title={t("cash.awaiting.title")} scroll={false}>
      <PagedList
        query={visits}
        renderItem={(visit) => (
          <UnpaidVisit visit={visit} onPay={() => navigation.navigate("CashEntry", { appointmentId: visit.id })} />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t("cash.awaiting.none")}
            action={{ title: t("cash.awaiting.done"), variant: "outline", onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
};

export default AwaitingPayment;
