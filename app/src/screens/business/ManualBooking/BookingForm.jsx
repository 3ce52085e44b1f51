import { startOfStep } from "@citrine/core/agenda";
import { visitOf } from "@citrine/core/appointments";
import { manualBooking } from "@citrine/core/schemas/booking";
import { toIso } from "@citrine/core/time";
import { useFormState, useWatch } from "react-hook-form";

import { useBookManuallyMutation } from "../../../api/agenda";
import { FormScreen, TextField } from "../../../components";
import { useCreate, useI18n, useNow, useSchemaForm, useWorkplace } from "../../../hooks";
import { fillIn } from "../../../utils/fillIn";
import { joinDetails } from "../../../utils/joinDetails";
import PlacementFields from "../Agenda/placement/PlacementFields";
import PlacementSubmit from "../Agenda/placement/PlacementSubmit";
import { useAfterPlacing } from "../Agenda/placement/useAfterPlacing";
import { usePlacement } from "../Agenda/placement/usePlacement";
import RecurrenceFields from "../Agenda/recurrence/RecurrenceFields";
import SkippedDatesBanner from "../Agenda/recurrence/SkippedDatesBanner";
import { useBookSeries } from "../Agenda/recurrence/useBookSeries";
import { useRecurrence } from "../Agenda/recurrence/useRecurrence";
import ClientField from "./ClientField";
import ServiceTiles from "./ServiceTiles";

const SERVICE_FIELDS = ["serviceId", "extraServiceIds"];

/** The booking to preview as a series, or undefined until it has a service and a member. */
const getSeriesSource = (businessId, [serviceId, ...extraServiceIds], { member, start, durationMin }) =>
  serviceId &&
  member && { businessId, serviceId, extraServiceIds, staffId: member.id, start: toIso(start), durationMin };

const BookingForm = ({ services, team, staffId, start, clientRecordId = null }) => {
  const { t, format } = useI18n();
  const { businessId, timezone, currency, staffId: ownStaffId } = useWorkplace();
  const now = useNow();
  const book = useCreate(useBookManuallyMutation());
  const bookSeries = useBookSeries();
  const afterPlacing = useAfterPlacing("manualBooking.booked");

  const form = useSchemaForm({
    schema: manualBooking,
    defaultValues: {
      clientRecordId,
      serviceId: null,
      extraServiceIds: [],
      staffId: staffId ?? ownStaffId,
      start: start ?? toIso(startOfStep(now)),
      note: "",
    },
    save: (booking) => saveBooking({ businessId, ...booking }),
  });
  const { errors } = useFormState({ control: form.control, name: SERVICE_FIELDS });

  const pickedIds = useWatch({ control: form.control, name: SERVICE_FIELDS }).flat();
  const picked = pickedIds.flatMap((pickedId) => services.filter(({ id }) => id === pickedId));
  const serviceIds = picked.map(({ id }) => id);
  const usual = picked.length > 0 ? visitOf(picked) : undefined;
  const placement = usePlacement(form, { businessId, timezone, team, usual });
  const recurrence = useRecurrence(getSeriesSource(businessId, serviceIds, placement));

  async function saveBooking(booking) {
    if (recurrence.isActive) await bookSeries({ ...booking, ...recurrence.values });
    else afterPlacing(await book(booking));
  }

  const saveTitle =
    recurrence.selectedCount > 0
      ? t("series.book", { count: recurrence.selectedCount + 1 })
      : joinDetails(t("manualBooking.book"), usual && format.money(usual.price, currency));
  const hasNoRepeats = recurrence.isActive && recurrence.selectedCount === 0;

  return (
    <FormScreen
      form={form}
      title={t("agenda.add")}
      subtitle={joinDetails(format.moment(placement.start, timezone), placement.member?.name)}
      footer={
        <>
          <SkippedDatesBanner recurrence={recurrence} />
          <PlacementSubmit form={form} placement={placement} title={saveTitle} disabled={hasNoRepeats} />
        </>
      }
    >
      <ClientField form={form} />
      <ServiceTiles
        services={services}
        value={serviceIds}
        error={(errors.serviceId ?? errors.extraServiceIds)?.message}
        onChange={([serviceId = null, ...extraServiceIds]) => fillIn(form, { serviceId, extraServiceIds })}
      />
      <PlacementFields form={form} placement={placement} serviceIds={serviceIds} />
      <RecurrenceFields isOptional recurrence={recurrence} start={placement.start} timezone={timezone} />
      <TextField
        form={form}
        name="note"
        label={t("appointment.note")}
        hint={t("manualBooking.noteHint")}
        icon="chatbox-ellipses-outline"
        multiline
      />
    </FormScreen>
  );
};

export default BookingForm;
