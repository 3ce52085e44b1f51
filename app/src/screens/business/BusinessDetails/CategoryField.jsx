import { CATEGORIES } from "@citrine/core/categories";

import { useI18n } from "../../../hooks";
import { CATEGORY_ICONS } from "../../../theme/looks";
import ChoiceField from "./ChoiceField";

const CategoryField = ({ form }) => {
  const { t } = useI18n();
  const options = CATEGORIES.map((value) => ({
    value,
    title: t(`categories.${value}`),
    icon: `${CATEGORY_ICONS[value]}-outline`,
  }));
  return (
    <ChoiceField form={form} name="category" label={t("details.category")} icon="grid-outline" options={options} />
  );
};

export default CategoryField;
