import { Icon, ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";

const DATASET_ICONS = { clients: "people-outline", appointments: "calendar-outline", cash: "cash-outline" };

const DatasetPicker = ({ value, onChange }) => {
  const { t } = useI18n();
  return (
    <Section title={t("dataExport.dataset")}>
      {Object.entries(DATASET_ICONS).map(([dataset, icon]) => (
        <ListRow
          key={dataset}
          role="radio"
          aria-checked={dataset === value}
          icon={icon}
          title={t(`dataExport.${dataset}.title`)}
          detail={t(`dataExport.${dataset}.detail`)}
          chevron={false}
          trailing={
            <Icon name={dataset === value ? "radio-button-on" : "radio-button-off"} size={22} color={colors.primary} />
          }
          onPress={() => onChange(dataset)}
        />
      ))}
    </Section>
  );
};

export default DatasetPicker;
