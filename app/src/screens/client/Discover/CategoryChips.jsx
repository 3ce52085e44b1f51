import { CATEGORIES } from "@citrine/core/categories";

import { Chip } from "../../../components";
import { useI18n } from "../../../hooks";

const CategoryChips = ({ value, onChange }) => {
  const { t } = useI18n();
  return [undefined, ...CATEGORIES].map((category) => (
    <Chip
      key={String(category)}
      title={category ? t(`categories.${category}`) : t("discover.all")}
      selected={category === value}
      onPress={() => onChange(category === value ? undefined : category)}
    />
  ));
};

export default CategoryChips;
