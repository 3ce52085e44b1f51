import { LEGAL_PATHS } from "@citrine/core/paths";

import { ListRow, Section } from "../../../components";
import { useI18n, useOpenWebPage } from "../../../hooks";

const ICONS_BY_PAGE = { terms: "document-text-outline", privacy: "lock-closed-outline", contact: "mail-outline" };

const LegalSection = () => {
  const { t } = useI18n();
  const openWebPage = useOpenWebPage();
  return (
    <Section title={t("legal.title")}>
      {Object.entries(ICONS_BY_PAGE).map(([name, icon]) => (
        <ListRow
          key={name}
          role="link"
          icon={icon}
          title={t(`legal.pages.${name}`)}
          onPress={() => openWebPage(LEGAL_PATHS[name])}
        />
      ))}
    </Section>
  );
};

export default LegalSection;
