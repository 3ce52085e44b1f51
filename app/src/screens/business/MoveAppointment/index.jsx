import { useAppointmentQuery } from "../../../api/appointments";
import { useTeamQuery } from "../../../api/team";
import { Loaded, Screen } from "../../../components";
import { useI18n } from "../../../hooks";
import MoveForm from "./MoveForm";

const MoveAppointment = ({ route }) => {
  const { t } = useI18n();
  const moving = useAppointmentQuery(route.params.appointmentId);
  const appointment = moving.currentData;
  const team = useTeamQuery(appointment?.businessId, { skip: !appointment });

  if (team.currentData) return <MoveForm appointment={appointment} team={team.currentData.items} />;
  return (
    <Screen narrow title={t("appointment.move")}>
      <Loaded query={[moving, team]} />
    </Screen>
  );
};

export default MoveAppointment;
