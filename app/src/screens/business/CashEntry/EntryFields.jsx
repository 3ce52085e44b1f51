import { PAYMENT_METHODS } from "@citrine/core/cash";
import { useController } from "react-hook-form";

import { Field, TextField, TextGrid, Tile } from "../../../components";
import { useI18n, useIsTablet } from "../../../hooks";
import AmountField from "../Cash/AmountField";
import { METHOD_ICONS } from "../Cash/methodIcons";

/** What every entry has. `children` go under the amount. */
const EntryFields = ({ form, currency, quick, example, children }) => {
  const { t } = useI18n();
  const isTablet = useIsTablet();
  const { field: chosen } = useController({ control: form.control, name: "method" });

  return (
    <>
      <AmountField form={form} name="amount" currency={currency} label={t("cashEntry.amount")} quick={quick} />
      {children}
      <Field label={t("cashEntry.method")}>
        <TextGrid columns={isTablet ? 4 : 2} role="radiogroup" aria-label={t("cashEntry.method")}>
          {PAYMENT_METHODS.map((method) => (
            <Tile
              key={method}
              icon={METHOD_ICONS[method]}
              title={t(`cash.methods.${method}`)}
              selected={method === chosen.value}
              onPress={() => chosen.onChange(method)}
            />
          ))}
        </TextGrid>
      </Field>
      <TextField
        form={form}
        name="description"
        label={t("cashEntry.description")}
        placeholder={example}
        icon="create-outline"
      />
    </>
  );
};

export default EntryFields;
