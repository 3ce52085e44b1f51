import { amountDue } from "@citrine/core/cash";
import { newCashEntry } from "@citrine/core/schemas/cash";

import { useLazyAppointmentQuery } from "../../../api/appointments";
import { useAddCashEntryMutation } from "../../../api/cash";
import { useCreate, useGateways, useI18n, useOverlays, useSchemaForm } from "../../../hooks";
import { asTyped } from "../Cash/amounts";

export const NO_VISIT = { appointmentId: null, paidBefore: null };
const BLANK = { type: "income", amount: "", method: "cash", description: "", ...NO_VISIT };

/** The fields of an entry that pays what is left of a visit. */
export const paymentOf = (format, visit) => ({
  appointmentId: visit.id,
  paidBefore: visit.paid,
  amount: asTyped(format, amountDue(visit)),
});

/** `onSaved(fields, reset)` leaves the screen, or resets the form for another entry. */
export const useEntryForm = ({ businessId, currency }, prefilled, onSaved) => {
  const { t, format } = useI18n();
  const { toast } = useOverlays();
  const { haptics } = useGateways();
  const addEntry = useCreate(useAddCashEntryMutation());
  const [fetchVisit] = useLazyAppointmentQuery();

  // Once the owner has been told of the other payment, saving again adds this one on purpose.
  const catchUpWith = async (appointmentId) =>
    form.setValue("paidBefore", (await fetchVisit(appointmentId).unwrap()).paid);

  const form = useSchemaForm({
    schema: newCashEntry,
    defaultValues: { ...BLANK, ...prefilled },
    save: async (fields) => {
      const entry = await addEntry({ businessId, ...fields }).catch(async (error) => {
        if (error.code === "payment_changed") await catchUpWith(fields.appointmentId);
        throw error;
      });
      haptics.success();
      toast(t(`cashEntry.saved.${entry.type}`, { amount: format.money(entry.amount, currency) }));
      onSaved(fields, form.reset);
    },
  });
  return form;
};
