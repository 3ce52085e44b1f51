import { amountDue } from "@citrine/core/cash";
import { parseAmount, sumAmounts } from "@citrine/core/money";
import { useState } from "react";
import { useWatch } from "react-hook-form";

import { useServicesQuery } from "../../../api/services";
import { Button, FormScreen, FormSubmit, Section, ToggleRow } from "../../../components";
import { useI18n } from "../../../hooks";
import { usualPrices } from "../Cash/amounts";
import VisitRow from "../Cash/VisitRow";
import ClosedDayBanner from "./ClosedDayBanner";
import EntryFields from "./EntryFields";
import { paymentOf, useEntryForm } from "./useEntryForm";

const afterPaying = (visit, { paidBefore, amount }) => ({ ...visit, paid: sumAmounts([paidBefore, amount]) });

/** A notice can lead here from any side of the app, so the business comes from the visit, not the workplace on show. */
const PaymentForm = ({ visit, onDone }) => {
  const { t, format } = useI18n();
  const services = useServicesQuery(visit.businessId).data?.items;
  const [isSplit, setIsSplit] = useState(false);

  const form = useEntryForm(visit, paymentOf(format, visit), (saved, reset) => {
    const partlyPaid = afterPaying(visit, saved);
    if (!isSplit || !amountDue(partlyPaid)) return onDone();
    setIsSplit(false);
    reset({ ...saved, ...paymentOf(format, partlyPaid), method: saved.method === "card" ? "cash" : "card" });
  });

  const [typed, paidBefore] = useWatch({ control: form.control, name: ["amount", "paidBefore"] });
  const { amount } = parseAmount(typed);
  const rest = amount && amountDue(afterPaying(visit, { paidBefore, amount }));
  const worded = (value) => ({ amount: format.money(value, visit.currency) });

  const footer = (
    <>
      <FormSubmit form={form} icon="checkmark" title={amount && t("cashEntry.record", worded(amount))} />
      {visit.awaitsPayment ? <Button variant="link" title={t("cashEntry.later")} onPress={onDone} /> : null}
    </>
  );

  return (
    <FormScreen title={t("cash.takePayment")} form={form} footer={footer}>
      <ClosedDayBanner business={visit} form={form} />
      <Section>
        <VisitRow visit={visit} />
      </Section>
      <EntryFields
        form={form}
        currency={visit.currency}
        quick={usualPrices(services)}
        example={t("cashEntry.examples.payment")}
      >
        {rest ? (
          <Section>
            <ToggleRow
              icon="git-branch-outline"
              title={t("cashEntry.split")}
              detail={t("cashEntry.splitHint", worded(rest))}
              value={isSplit}
              onChange={setIsSplit}
            />
          </Section>
        ) : null}
      </EntryFields>
    </FormScreen>
  );
};

export default PaymentForm;
