import { useServicesQuery } from "../../../api/services";
import { Loaded, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { useCashDay } from "../Cash/useCashDay";
import ClosingForm from "./ClosingForm";

const CloseCashDay = ({ route, navigation }) => {
  const { t } = useI18n();
  const day = useCashDay(route.params.dayKey);
  const services = useServicesQuery(useWorkplace().businessId);

  if (day.currentData)
    return <ClosingForm day={day.currentData} services={services.data?.items} onClosed={navigation.goBack} />;
  return (
    <Screen narrow title={t("cash.close.action")}>
      <Loaded query={day} />
    </Screen>
  );
};

export default CloseCashDay;
