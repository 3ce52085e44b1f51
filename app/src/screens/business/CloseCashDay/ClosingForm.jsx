import { closing } from "@citrine/core/schemas/cash";

import { useCloseCashDayMutation } from "../../../api/cash";
import { FormScreen, Text } from "../../../components";
import { useI18n, useSchemaForm } from "../../../hooks";
import AmountField from "../Cash/AmountField";
import { asTyped, roundAmounts } from "../Cash/amounts";
import AwaitingBanner from "../Cash/AwaitingBanner";
import CashPanel from "../Cash/CashPanel";
import DrawerCheck from "./DrawerCheck";

const USUAL_FLOATS = [50, 100, 150, 200];

const ClosingForm = ({ day, services, onClosed }) => {
  const { t, format } = useI18n();
  const [closeDay] = useCloseCashDayMutation();

  const form = useSchemaForm({
    schema: closing,
    defaultValues: { openingFloat: asTyped(format, day.lastFloat), countedCash: "" },
    save: async (drawer) => {
      await closeDay({ businessId: day.businessId, dayKey: day.dayKey, ...drawer }).unwrap();
      onClosed();
    },
  });

  return (
    <FormScreen title={t("cash.close.action")} form={form} saveTitle={t("cash.close.action")}>
      <CashPanel day={day} />
      <AwaitingBanner day={day} />
      <AmountField
        form={form}
        name="openingFloat"
        currency={day.currency}
        label={t("cash.close.float")}
        hint={t("cash.close.floatHint")}
        quick={roundAmounts(USUAL_FLOATS, services)}
      />
      <AmountField
        form={form}
        name="countedCash"
        currency={day.currency}
        label={t("cash.close.counted")}
        hint={t("cash.close.countedHint")}
        icon="calculator-outline"
      />
      <DrawerCheck form={form} day={day} />
      <Text variant="small" centered>
        {t("cash.close.effect")}
      </Text>
    </FormScreen>
  );
};

export default ClosingForm;
