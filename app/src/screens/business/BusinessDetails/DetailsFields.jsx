import { useWatch } from "react-hook-form";

import { PictureField, TextField } from "../../../components";
import { useI18n } from "../../../hooks";
import CategoryField from "./CategoryField";
import PlaceFields from "./PlaceFields";

const DetailsFields = ({ form }) => {
  const { t } = useI18n();
  const name = useWatch({ control: form.control, name: "name" });

  return (
    <>
      <PictureField form={form} name="pictureUrl" owner={name} square />
      <TextField form={form} name="name" label={t("details.name")} icon="storefront-outline" autoCapitalize="words" />
      <CategoryField form={form} />
      <PlaceFields form={form} />
      <TextField
        form={form}
        name="address"
        label={t("details.address")}
        icon="location-outline"
        autoComplete="street-address"
      />
      <TextField
        form={form}
        name="phone"
        label={t("details.phone")}
        hint={t("details.phoneHint")}
        icon="call-outline"
        inputMode="tel"
        autoComplete="tel"
      />
    </>
  );
};

export default DetailsFields;
