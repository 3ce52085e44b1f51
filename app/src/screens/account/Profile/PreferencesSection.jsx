import { LANGUAGE_NAMES, LOCALES } from "@citrine/core/locales";

import { useChangeProfileMutation } from "../../../api/account";
import { ListRow, Section } from "../../../components";
import { useAction, useI18n, useOverlays } from "../../../hooks";

const LANGUAGES = LOCALES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));

const PreferencesSection = () => {
  const { t, locale } = useI18n();
  const { choose } = useOverlays();
  const [changeProfile] = useChangeProfileMutation();

  const [switchLanguage] = useAction(async () => {
    const chosen = await choose({ title: t("profile.language"), options: LANGUAGES, selected: locale });
    if (chosen) await changeProfile({ locale: chosen }).unwrap();
  });

  return (
    <Section title={t("profile.preferences")}>
      <ListRow
        icon="language-outline"
        title={t("profile.language")}
        detail={LANGUAGE_NAMES[locale]}
        onPress={switchLanguage}
      />
    </Section>
  );
};

export default PreferencesSection;
