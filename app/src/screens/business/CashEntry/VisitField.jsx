import { visitName } from "@citrine/core/appointments";
import { useState } from "react";

import { PickerField } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import { NO_VISIT, paymentOf } from "./useEntryForm";
import VisitPicker from "./VisitPicker";

const VisitField = ({ form, forDay }) => {
  const { t, format, wordClient } = useI18n();
  const { sheet } = useOverlays();
  const [visit, setVisit] = useState(null);

  const pick = async () => {
    const picked = await sheet(t("cashEntry.pickVisit"), (answer) => <VisitPicker forDay={forDay} onPick={answer} />);
    if (picked === undefined) return;
    setVisit(picked);
    const { amount: due = "", ...link } = picked ? paymentOf(format, picked) : NO_VISIT;
    const { type, amount } = form.getValues();
    const fields = amount || type === "expense" ? link : { ...link, amount: due };
    Object.entries(fields).forEach(([name, value]) =>
      form.setValue(name, value, { shouldDirty: true, shouldValidate: Boolean(value) }),
    );
  };

  return (
    <PickerField
      label={t("cashEntry.visit")}
      icon="calendar-outline"
      placeholder={t("cashEntry.noVisit")}
      value={visit && joinDetails(visitName(visit.lines), wordClient(visit))}
      onPress={pick}
    />
  );
};

export default VisitField;
