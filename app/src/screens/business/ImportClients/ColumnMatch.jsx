import { IMPORT_FIELDS } from "@citrine/core/schemas/clients";

import { ListRow, Pill, Section } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

const ICONS = {
  name: "person-outline",
  lastName: "people-outline",
  mobile: "phone-portrait-outline",
  phone: "call-outline",
  email: "mail-outline",
  notes: "document-text-outline",
  ignore: "remove-circle-outline",
};

/** What each filled column is taken for. `fields` are the owner's corrections, which show before the server answers. */
const ColumnMatch = ({ columns, fields = columns.map(({ field }) => field), onCorrect }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const lookOf = (field) => ({ title: t(`clientImport.fields.${field}`), icon: ICONS[field] });

  const change = async (index, title) => {
    const options = IMPORT_FIELDS.map((value) => ({
      value,
      ...lookOf(value),
      detail: value === "name" && t("clientImport.nameHint"),
    }));
    const chosen = await choose({
      title: t("clientImport.chooseField", { column: title }),
      options,
      selected: fields[index],
    });
    if (chosen) onCorrect({ columns: fields.map((field, fieldIndex) => (fieldIndex === index ? chosen : field)) });
  };

  return (
    <Section title={t("clientImport.columns")} aside={t("clientImport.tapToCorrect")}>
      {columns.map(({ heading, example }, index) => {
        const title = heading || t("clientImport.column", { number: index + 1 });
        return example ? (
          <ListRow
            key={index}
            title={title}
            detail={example}
            trailing={<Pill {...lookOf(fields[index])} tone={fields[index] === "ignore" ? "info" : "success"} />}
            onPress={() => change(index, title)}
          />
        ) : null;
      })}
    </Section>
  );
};

export default ColumnMatch;
