import { EmptyState, ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";

const PROMISES = { file: "document-outline", preview: "eye-outline", safe: "shield-checkmark-outline" };

const Introduction = () => {
  const { t } = useI18n();
  return (
    <>
      <EmptyState icon="people-outline" title={t("clientImport.heading")} message={t("clientImport.lead")} />
      <Section>
        {Object.entries(PROMISES).map(([name, icon]) => (
          <ListRow
            key={name}
            icon={icon}
            title={t(`clientImport.promises.${name}.title`)}
            detail={t(`clientImport.promises.${name}.detail`)}
          />
        ))}
      </Section>
    </>
  );
};

export default Introduction;
