import { displayPhone } from "@citrine/core/contact";
import { useNavigation } from "@react-navigation/native";

import { ListRow, Section, Text } from "../../../components";
import { useCall, useGateways, useI18n, useOverlays } from "../../../hooks";

const ContactSection = ({ client: { id, phone, email, notes } }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { links } = useGateways();
  const { toast } = useOverlays();
  const call = useCall();

  const write = async () => {
    if (!(await links.open(`mailto:${email}`))) toast(t("clients.cannotWrite"), "info");
  };

  return (
    <Section>
      {phone ? (
        <ListRow
          icon="call-outline"
          title={displayPhone(phone)}
          detail={t("clients.call")}
          onPress={() => call(phone)}
        />
      ) : null}
      {email ? <ListRow icon="mail-outline" title={email} detail={t("clients.write")} onPress={write} /> : null}
      <ListRow
        icon="document-text-outline"
        title={t("clients.fields.notes")}
        detail={notes ? null : t("clients.notesExample")}
        onPress={() => navigation.navigate("ClientForm", { clientRecordId: id })}
      >
        {notes ? <Text>{notes}</Text> : null}
      </ListRow>
    </Section>
  );
};

export default ContactSection;
