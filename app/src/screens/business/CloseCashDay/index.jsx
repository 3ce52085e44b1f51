import { useServicesQuery } from "../../../api/services";
import { LoadedScreen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { useCashDay } from "../Cash/useCashDay";
import ClosingForm from "./ClosingForm";

const CloseCashDay = ({ route, navigation }) => {
  const { t } = useI18n();
  const workplace = useWorkplace();
  const query = useCashDay(workplace, route.params.dayKey);
  const services = useServicesQuery(workplace.businessId).data?.items;

  return (
    <LoadedScreen title={t("cash.close.action")} query={query}>
      {(day) => <ClosingForm day={day} services={services} onClosed={navigation.goBack} />}
    </LoadedScreen>
  );
};

export default CloseCashDay;
