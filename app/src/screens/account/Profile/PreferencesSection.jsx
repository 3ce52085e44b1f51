import { ListRow, Section } from "../../../components";
import { useI18n, useLanguageSwitch } from "../../../hooks";

const PreferencesSection = () => {
  const { t } = useI18n();
  const { language, switchLanguage } = useLanguageSwitch();

  return (
    <Section title={t("profile.preferences")}>
      <ListRow icon="language-outline" title={t("profile.language")} detail={language} onPress={switchLanguage} />
    </Section>
  );
};

export default PreferencesSection;
