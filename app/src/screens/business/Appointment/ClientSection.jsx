import { displayPhone } from "@citrine/core/contact";
import { paths } from "@citrine/core/paths";
import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { Avatar, ListRow, Section, Text } from "../../../components";
import { useCall, useI18n, useWorkplace } from "../../../hooks";
import { openPathOnSide } from "../../../store/unsavedForms";

const ClientSection = ({ appointment, isOwner }) => {
  const { t, wordClient } = useI18n();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const workplace = useWorkplace();
  const call = useCall();
  const { businessId, clientRecordId, clientName, clientPhone, clientDeleted, walkIn, note } = appointment;
  const hasRecord = isOwner && !walkIn && !clientDeleted;

  // A record's screens belong to the workplace on show, so from anywhere else the app changes side first.
  const openRecord = () => {
    if (workplace?.businessId === businessId) return navigation.navigate("ClientDetail", { clientRecordId });
    dispatch(openPathOnSide({ sideId: businessId, path: paths.client(clientRecordId) }));
  };

  return (
    <Section>
      <ListRow
        leading={<Avatar name={clientName} size={36} />}
        title={wordClient(appointment)}
        {...(hasRecord && { detail: t("appointment.clientRecord"), onPress: openRecord })}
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
