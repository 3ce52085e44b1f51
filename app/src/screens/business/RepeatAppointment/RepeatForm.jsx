import { SaveButton, Screen, ZoneNote } from "../../../components";
import { useAction, useI18n } from "../../../hooks";
import RecurrenceFields from "../Agenda/recurrence/RecurrenceFields";
import SkippedDatesBanner from "../Agenda/recurrence/SkippedDatesBanner";
import { useBookSeries } from "../Agenda/recurrence/useBookSeries";
import { useRecurrence } from "../Agenda/recurrence/useRecurrence";
import SummaryCard from "../Appointment/SummaryCard";

const DEFAULT_INTERVAL_WEEKS = 4;

const RepeatForm = ({ appointment }) => {
  const { t } = useI18n();
  const { id: appointmentId, start, timezone } = appointment;
  const recurrence = useRecurrence({ appointmentId }, DEFAULT_INTERVAL_WEEKS);
  const bookSeries = useBookSeries();
  const [saveSeries, isSaving] = useAction(() => bookSeries({ appointmentId, ...recurrence.values }));
  const { selectedCount } = recurrence;

  return (
    <Screen
      narrow
      title={t("series.repeatAppointment")}
      footer={
        <>
          <SkippedDatesBanner recurrence={recurrence} />
          <SaveButton
            title={selectedCount > 0 ? t("series.bookMore", { count: selectedCount }) : t("manualBooking.book")}
            busy={isSaving}
            disabled={selectedCount === 0}
            onPress={saveSeries}
          />
        </>
      }
    >
      <SummaryCard appointment={appointment} />
      <RecurrenceFields recurrence={recurrence} start={start} timezone={timezone} />
      <ZoneNote timezone={timezone} />
    </Screen>
  );
};

export default RepeatForm;
