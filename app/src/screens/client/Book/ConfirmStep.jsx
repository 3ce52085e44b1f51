import { CHANGE_CUTOFF_HOURS, isBeforeCutoff } from "@citrine/core/appointments";

import { Banner, FormSubmit, LookCard, Screen, TextField, VisitLines } from "../../../components";
import { useI18n, useNow } from "../../../hooks";
import VisitSummary from "../BookingDetail/VisitSummary";

const ConfirmStep = ({ header, business, choices: { visit, member }, slot, lookPhotoUrl, form }) => {
  const { t } = useI18n();
  const mayChange = isBeforeCutoff(slot.start, useNow());
  const { approveBookings, timezone, currency } = business;
  const submit = <FormSubmit form={form} title={t(approveBookings ? "book.sendRequest" : "book.confirm")} />;

  return (
    <Screen {...header} narrow footer={submit}>
      <VisitSummary {...slot} timezone={timezone} business={business} staffName={member?.name} />
      {lookPhotoUrl ? <LookCard url={lookPhotoUrl} /> : null}
      <VisitLines lines={visit.lines} price={visit.price} currency={currency} />
      <TextField
        form={form}
        name="note"
        label={t("book.note")}
        placeholder={t("book.noteExample")}
        icon="chatbubble-outline"
        multiline
      />
      {approveBookings ? <Banner tone="warning" icon="hourglass" message={t("bookings.awaitsApproval")} /> : null}
      <Banner message={t(mayChange ? "book.mayChange" : "book.tooSoonToChange", { hours: CHANGE_CUTOFF_HOURS })} />
    </Screen>
  );
};

export default ConfirmStep;
