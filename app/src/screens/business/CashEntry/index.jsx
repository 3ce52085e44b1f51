import { useAppointmentQuery } from "../../../api/appointments";
import { useServicesQuery } from "../../../api/services";
import { Loaded, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { useCashDay } from "../Cash/useCashDay";
import EntryForm from "./EntryForm";
import PaymentForm from "./PaymentForm";

/** With `appointmentId`, the prompt to take that visit's payment. Without, any entry, for today or for `forDay`. */
const CashEntry = ({ route, navigation }) => {
  const { t } = useI18n();
  const { appointmentId, forDay } = route.params ?? {};
  const visit = useAppointmentQuery(appointmentId, { skip: !appointmentId });
  // The forms don't wait for these two, which only add a warning and the quick amounts.
  const day = useCashDay(forDay).currentData;
  const services = useServicesQuery(useWorkplace().businessId).data?.items;
  const shared = { day, services, onDone: navigation.goBack };

  if (!appointmentId) return <EntryForm forDay={forDay} {...shared} />;
  if (visit.currentData) return <PaymentForm visit={visit.currentData} {...shared} />;
  return (
    <Screen narrow title={t("cash.takePayment")}>
      <Loaded query={visit} />
    </Screen>
  );
};

export default CashEntry;
