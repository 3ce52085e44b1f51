import { ListRow, Section, SelectionMark } from "../../../components";
import { useI18n } from "../../../hooks";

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
          trailing={<SelectionMark selected={dataset === value} />}
          onPress={() => onChange(dataset)}
        />
      ))}
    </Section>
  );
};

export default DatasetPicker;
