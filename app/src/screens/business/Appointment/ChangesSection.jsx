import { isLive } from "@citrine/core/appointments";
import { hasFollowingVisits, hasRepeatableStatus } from "@citrine/core/series";
import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";
import { useCancellation } from "./useCancellation";

const ChangesSection = ({ appointment }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { disabled, onPress: cancelAppointment } = useCancellation(appointment);
  const canRepeat = hasRepeatableStatus(appointment) && !hasFollowingVisits(appointment) && !appointment.clientDeleted;

  return (
    <Section>
      {isLive(appointment) ? (
        <ListRow
          icon="swap-horizontal"
          title={t("appointment.move")}
          disabled={disabled}
          onPress={() => navigation.navigate("MoveAppointment", { appointmentId: appointment.id })}
        />
      ) : null}
      {canRepeat ? (
        <ListRow
          icon="repeat"
          title={t(appointment.series ? "series.extend" : "series.repeatAppointment")}
          disabled={disabled}
          onPress={() => navigation.navigate("RepeatAppointment", { appointmentId: appointment.id })}
        />
      ) : null}
      {appointment.status === "confirmed" ? (
        <ListRow
          icon="ban"
          tone="danger"
          title={t("appointment.cancel")}
          chevron={false}
          disabled={disabled}
          onPress={cancelAppointment}
        />
      ) : null}
    </Section>
  );
};

export default ChangesSection;
