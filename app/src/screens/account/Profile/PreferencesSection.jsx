import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useI18n, useLanguageSwitch } from "../../../hooks";

const PreferencesSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { language, switchLanguage } = useLanguageSwitch();

  return (
    <Section title={t("profile.preferences")}>
      <ListRow icon="language-outline" title={t("profile.language")} detail={language} onPress={switchLanguage} />
      <ListRow
        icon="notifications-outline"
        title={t("notifications.settings.title")}
        detail={t("notifications.settings.hint")}
        onPress={() => navigation.navigate("NotificationSettings")}
      />
    </Section>
  );
};

export default PreferencesSection;
