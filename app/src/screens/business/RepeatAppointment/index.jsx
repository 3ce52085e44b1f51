import { useAppointmentQuery } from "../../../api/appointments";
import { LoadedScreen } from "../../../components";
import { useI18n } from "../../../hooks";
import RepeatForm from "./RepeatForm";

const RepeatAppointment = ({ route }) => {
  const { t } = useI18n();
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <LoadedScreen title={t("series.repeatAppointment")} query={query}>
      {(appointment) => <RepeatForm appointment={appointment} />}
    </LoadedScreen>
  );
};

export default RepeatAppointment;
