import { useAppointmentQuery } from "../../../api/appointments";
import { useTeamQuery } from "../../../api/team";
import { LoadedScreen } from "../../../components";
import { useI18n } from "../../../hooks";
import MoveForm from "./MoveForm";

const MoveAppointment = ({ route }) => {
  const { t } = useI18n();
  const moving = useAppointmentQuery(route.params.appointmentId);
  const appointment = moving.currentData;
  const team = useTeamQuery(appointment?.businessId, { skip: !appointment });

  return (
    <LoadedScreen title={t("appointment.move")} query={[moving, team]}>
      {(_appointment, { items }) => <MoveForm appointment={appointment} team={items} />}
    </LoadedScreen>
  );
};

export default MoveAppointment;
