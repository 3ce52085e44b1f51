import { useAppointmentQuery } from "../../../api/appointments";
import { LoadedScreen } from "../../../components";
import { useI18n } from "../../../hooks";
import NewTime from "./NewTime";

const Reschedule = ({ route }) => {
  const { t } = useI18n();
  const query = useAppointmentQuery(route.params.appointmentId);
  return (
    <LoadedScreen title={t("bookings.move.screen")} query={query}>
      {(booking) => <NewTime booking={booking} />}
    </LoadedScreen>
  );
};

export default Reschedule;
