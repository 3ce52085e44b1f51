import { spanOfDates } from "@citrine/core/time";
import { useCallback, useMemo, useState } from "react";

import { useAgendaQuery } from "../../../api/agenda";
import { Column, IconButton, Loaded, NotificationsButton, Screen, SetupChecklist, ZoneNote } from "../../../components";
import { useI18n, useNow, useToday, useWorkplace } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import DayGrid from "./DayGrid";
import DayList from "./DayList";
import { proposedPlace } from "./dayPlan";
import DayStepper from "./DayStepper";
import WaitingBanners from "./WaitingBanners";

const summaryOf = (t, { items }) => {
  const cancelled = items.filter(({ status }) => status === "cancelled").length;
  return joinDetails(
    t("agenda.appointmentCount", { count: items.length - cancelled }),
    cancelled > 0 && t("agenda.cancelledCount", { count: cancelled }),
  );
};

const Agenda = ({ navigation }) => {
  const { t } = useI18n();
  const { businessId, isOwner, name, timezone } = useWorkplace();
  const now = useNow();
  const today = useToday(timezone);
  const [isList, setIsList] = useState(false);
  // Null stands for today, so an agenda left open overnight turns the page by itself.
  const [otherDate, setOtherDate] = useState(null);
  const date = otherDate ?? today;
  const span = useMemo(() => spanOfDates(timezone, date), [timezone, date]);

  const query = useAgendaQuery({ businessId, date });
  // While a day loads, the last one's columns stay in place, empty.
  const agenda = query.currentData ?? { team: query.data?.team ?? [], items: [], carriedOver: [] };

  const open = useCallback(({ id }) => navigation.navigate("Appointment", { appointmentId: id }), [navigation]);
  const add = () => navigation.navigate("ManualBooking", proposedPlace({ agenda, timezone, span }, now));
  const grid = <DayGrid agenda={agenda} span={span} loading={!query.currentData} onOpen={open} />;

  return (
    <Screen
      title={t("tabs.Agenda")}
      subtitle={query.currentData ? summaryOf(t, agenda) : name}
      actions={
        <>
          <IconButton
            onDark
            icon={isList ? "grid-outline" : "list"}
            label={t(isList ? "agenda.showGrid" : "agenda.showList")}
            onPress={() => setIsList(!isList)}
          />
          {isOwner ? <NotificationsButton /> : null}
          {isOwner ? <IconButton onDark icon="add" label={t("agenda.add")} onPress={add} /> : null}
        </>
      }
      belowTitle={
        <DayStepper date={date} today={today} onChange={(next) => setOtherDate(next === today ? null : next)} />
      }
      scroll={false}
    >
      <SetupChecklist inset />
      <WaitingBanners requestCount={query.data?.requestCount} />
      <Column centered>
        <ZoneNote timezone={timezone} />
      </Column>
      {isList ? (
        <DayList query={query} onOpen={open} onAdd={isOwner ? add : undefined} />
      ) : (
        <Loaded query={query} placeholder={grid}>
          {() => grid}
        </Loaded>
      )}
    </Screen>
  );
};

export default Agenda;
