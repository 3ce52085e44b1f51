import { addressLine } from "@citrine/core/address";
import { usePreventRemove } from "@react-navigation/native";
import { useController } from "react-hook-form";

import { FormSubmit, Screen, Section, ToggleRow } from "../../../components";
import { useI18n } from "../../../hooks";
import PinField from "../BusinessDetails/PinField";
import RegionFields from "../BusinessDetails/RegionFields";
import { progressAt } from "../SetUpBusiness/progress";

const PinStep = ({ form, onBack }) => {
  const { t } = useI18n();
  const { field: isHome } = useController({ control: form.control, name: "hideAddress" });
  // Going back, by any button or gesture, returns to the details.
  usePreventRemove(true, onBack);

  return (
    <Screen
      title={t("details.confirmPin")}
      subtitle={addressLine(form.getValues())}
      progress={progressAt("pin")}
      footer={<FormSubmit form={form} title={t("details.create")} />}
      narrow
    >
      <PinField form={form} />
      <Section>
        <ToggleRow
          icon="home-outline"
          title={t("manage.home")}
          detail={t("manage.homeHint")}
          value={isHome.value}
          onChange={isHome.onChange}
        />
      </Section>
      <RegionFields form={form} />
    </Screen>
  );
};

export default PinStep;
