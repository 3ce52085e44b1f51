import { ENTRY_TYPES } from "@citrine/core/cash";
import { capitalise } from "@citrine/core/format";
import { useWatch } from "react-hook-form";

import { useServicesQuery } from "../../../api/services";
import { FormScreen, Segments } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { roundAmounts } from "../Cash/amounts";
import ClosedDayBanner from "./ClosedDayBanner";
import EntryFields from "./EntryFields";
import { useEntryForm } from "./useEntryForm";
import VisitField from "./VisitField";

const USUAL_AMOUNTS = [5, 10, 20, 50];

const EntryForm = ({ forDay, onDone }) => {
  const { t, format } = useI18n();
  const business = useWorkplace();
  const services = useServicesQuery(business.businessId).data?.items;
  const form = useEntryForm(business, { forDay }, () => onDone());
  const type = useWatch({ control: form.control, name: "type" });
  const types = ENTRY_TYPES.map((value) => ({ value, title: t(`cash.types.${value}`) }));

  return (
    <FormScreen
      title={t("cashEntry.title")}
      subtitle={forDay && capitalise(format.day(forDay))}
      belowTitle={<Segments options={types} value={type} onChange={(value) => form.setValue("type", value)} />}
      form={form}
    >
      <ClosedDayBanner business={business} dayKey={forDay} form={form} />
      <EntryFields
        form={form}
        currency={business.currency}
        quick={roundAmounts(USUAL_AMOUNTS, services)}
        example={t(`cashEntry.examples.${type}`)}
      />
      <VisitField form={form} forDay={forDay} />
    </FormScreen>
  );
};

export default EntryForm;
