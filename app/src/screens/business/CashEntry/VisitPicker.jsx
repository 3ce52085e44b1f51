import { capitalise } from "@citrine/core/format";

import { useAgendaQuery } from "../../../api/agenda";
import { useAwaitingPaymentInfiniteQuery } from "../../../api/cash";
import { Button, Loaded } from "../../../components";
import { useI18n, useToday, useWorkplace } from "../../../hooks";
import LongSection from "../Cash/LongSection";
import VisitRow from "../Cash/VisitRow";

/** The latest unpaid visits, then the day's other appointments. Picks null for none. */
const VisitPicker = ({ forDay, onPick }) => {
  const { t, format } = useI18n();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const date = forDay ?? today;
  const queries = [useAwaitingPaymentInfiniteQuery(businessId), useAgendaQuery({ businessId, date })];
  const renderRow = (visit) => <VisitRow key={visit.id} visit={visit} onPress={() => onPick(visit)} />;

  return (
    <>
      <Button variant="outline" title={t("cashEntry.noVisit")} onPress={() => onPick(null)} />
      <Loaded query={queries}>
        {({ pages: [unpaid] }, agenda) => {
          const isOther = ({ id, status }) => status !== "cancelled" && !unpaid.items.some((visit) => visit.id === id);
          return (
            <>
              <LongSection title={t("cash.awaiting.title")} items={unpaid.items} renderRow={renderRow} />
              <LongSection
                title={capitalise(format.day(date))}
                items={agenda.items.filter(isOther)}
                renderRow={renderRow}
              />
            </>
          );
        }}
      </Loaded>
    </>
  );
};

export default VisitPicker;
