import { spanOfDates } from "@citrine/core/time";
import { useMemo, useState } from "react";

import { useAgendaQuery } from "../../../api/agenda";
import { Column, IconButton, Loaded, NotificationsButton, Screen, SetupChecklist, ZoneNote } from "../../../components";
import { useI18n, useNow, useToday, useWorkplace } from "../../../hooks";
import DateStepper from "./DateStepper";
import DayGrid from "./DayGrid";
import DayList from "./DayList";
import { proposedPlace } from "./dayPlan";
import { summarizeAgenda } from "./summarizeAgenda";
import { useOpenAppointment } from "./useGridActions";
import ViewButton from "./ViewButton";
import WaitingBanners from "./WaitingBanners";

const Agenda = ({ navigation, route }) => {
  const { t } = useI18n();
  const { businessId, isOwner, name, timezone, staffId: ownStaffId } = useWorkplace();
  const now = useNow();
  const today = useToday(timezone);
  const [view, setView] = useState("grid");
  // A null `date` means today, so an agenda left open overnight advances at midnight.
  const date = route.params?.date ?? today;
  const changeDate = (nextDate) => navigation.setParams({ date: nextDate === today ? null : nextDate });
  const span = useMemo(() => spanOfDates(timezone, date), [timezone, date]);

  const query = useAgendaQuery({ businessId, date });
  // While a day loads, the last one's columns stay in place, empty.
  const agenda = query.currentData ?? { team: query.data?.team ?? [], items: [], carriedOver: [] };

  const openAppointment = useOpenAppointment();
  const openWeek = (staffId) => navigation.navigate("AgendaWeek", { staffId, date });
  const changeView = (nextView) => (nextView === "week" ? openWeek(ownStaffId) : setView(nextView));
  const add = () => navigation.navigate("ManualBooking", proposedPlace({ agenda, timezone, span }, now));
  const grid = <DayGrid agenda={agenda} span={span} loading={!query.currentData} onOpenWeek={openWeek} />;

  return (
    <Screen
      title={t("tabs.Agenda")}
      subtitle={query.currentData ? summarizeAgenda(t, agenda) : name}
      actions={
        <>
          <ViewButton view={view} onChange={changeView} />
          {isOwner ? <NotificationsButton /> : null}
          {isOwner ? <IconButton onDark icon="add" label={t("agenda.add")} onPress={add} /> : null}
        </>
      }
      belowTitle={<DateStepper unit="day" date={date} today={today} onChange={changeDate} />}
      scroll={false}
    >
      <SetupChecklist inset />
      <WaitingBanners requestCount={query.data?.requestCount} />
      <Column centered>
        <ZoneNote timezone={timezone} />
      </Column>
      {view === "list" ? (
        <DayList query={query} onOpen={openAppointment} onAdd={isOwner ? add : undefined} />
      ) : (
        <Loaded query={query} placeholder={grid}>
          {() => grid}
        </Loaded>
      )}
    </Screen>
  );
};

export default Agenda;
