import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";
import { useStatusChange } from "./useStatusChange";

const ChangesSection = ({ appointment }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { disabled, onPress: cancel } = useStatusChange(appointment)("cancelled");

  return (
    <Section>
      <ListRow
        icon="swap-horizontal"
        title={t("appointment.move")}
        disabled={disabled}
        onPress={() => navigation.navigate("MoveAppointment", { appointmentId: appointment.id })}
      />
      {appointment.status === "confirmed" ? (
        <ListRow
          icon="ban"
          tone="danger"
          title={t("appointment.cancel")}
          chevron={false}
          disabled={disabled}
          onPress={cancel}
        />
      ) : null}
    </Section>
  );
};

export default ChangesSection;
