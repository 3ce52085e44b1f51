import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";
import ExportRow from "../Export/ExportRow";

const AccountSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Section title={t("profile.account")}>
      <ListRow
        icon="person-circle-outline"
        title={t("manage.settings")}
        detail={t("manage.settingsHint")}
        onPress={() => navigation.navigate("Settings")}
      />
      <ExportRow />
    </Section>
  );
};

export default AccountSection;
