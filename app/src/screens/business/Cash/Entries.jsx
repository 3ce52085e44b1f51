import { Card, EmptyState } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import EntryRow from "./EntryRow";
import LongSection from "./LongSection";
import { useClosedDayGuard } from "./useClosedDayGuard";
import VoidForm from "./VoidForm";

const Entries = ({ day }) => {
  const { entries, closed } = day;
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const runOnOpenDay = useClosedDayGuard(day);

  if (entries.length === 0) {
    return (
      <Card flush>
        <EmptyState
          icon="receipt-outline"
          title={t("cash.noEntries")}
          message={closed ? null : t("cash.noEntriesHint")}
        />
      </Card>
    );
  }

  const offerToVoid = (entry) =>
    runOnOpenDay(() => sheet(t("cash.void.title"), (answer) => <VoidForm entry={entry} onDone={answer} />));

  return (
    <LongSection
      title={t("cash.entries")}
      items={entries}
      renderRow={(entry) => (
        <EntryRow key={entry.id} entry={entry} onPress={entry.voidedAt ? undefined : () => offerToVoid(entry)} />
      )}
    />
  );
};

export default Entries;
