import { displayPhone } from "@citrine/core/contact";
import { useNavigation } from "@react-navigation/native";

import { Avatar, ListRow, Section, Text } from "../../../components";
import { useCall, useI18n } from "../../../hooks";

const ClientSection = ({ appointment, isOwner }) => {
  const { t, wordClient } = useI18n();
  const navigation = useNavigation();
  const call = useCall();
  const { clientRecordId, clientName, clientPhone, clientDeleted, walkIn, note } = appointment;
  const hasRecord = isOwner && !walkIn && !clientDeleted;

  return (
    <Section>
      <ListRow
        leading={<Avatar name={clientName} size={36} />}
        title={wordClient(appointment)}
        {...(hasRecord && {
          detail: t("appointment.clientRecord"),
          onPress: () => navigation.navigate("ClientDetail", { clientRecordId }),
        })}
      />
      {clientPhone ? (
        <ListRow
          icon="call-outline"
          title={t("appointment.call")}
          detail={displayPhone(clientPhone)}
          onPress={() => call(clientPhone)}
        />
      ) : null}
      {note ? (
        <ListRow icon="chatbox-ellipses-outline" title={t("appointment.note")}>
          <Text>{note}</Text>
        </ListRow>
      ) : null}
    </Section>
  );
};

export default ClientSection;
