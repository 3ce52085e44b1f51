import { useAppointmentQuery } from "../../../api/appointments";
import { LoadedScreen } from "../../../components";
import { useI18n } from "../../../hooks";
import EntryForm from "./EntryForm";
import PaymentForm from "./PaymentForm";

/** With `appointmentId`, the prompt to take that visit's payment. Without, any entry, for today or for `forDay`. */
const CashEntry = ({ route, navigation }) => {
  const { t } = useI18n();
  const { appointmentId, forDay } = route.params ?? {};
  const query = useAppointmentQuery(appointmentId, { skip: !appointmentId });

  if (!appointmentId) return <EntryForm forDay={forDay} onDone={navigation.goBack} />;
  return (
    <LoadedScreen title={t("cash.takePayment")} query={query}>
      {(visit) => <PaymentForm key={visit.id} visit={visit} onDone={navigation.goBack} />}
    </LoadedScreen>
  );
};

export default CashEntry;
