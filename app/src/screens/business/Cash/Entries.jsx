import { Card, EmptyState } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import EntryRow from "./EntryRow";
import LongSection from "./LongSection";
import VoidForm from "./VoidForm";

const Entries = ({ day: { entries, closed } }) => {
  const { t } = useI18n();
  const { sheet } = useOverlays();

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
    sheet(t("cash.void.title"), (answer) => <VoidForm entry={entry} dayIsClosed={closed} onDone={answer} />);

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
