import { listWeekDates } from "@citrine/core/time";

import { useAgendaWeekQuery } from "../../../api/agenda";
import { Column, Loaded, Screen, ZoneNote } from "../../../components";
import { useI18n, useToday, useWorkplace } from "../../../hooks";
import DateStepper from "../Agenda/DateStepper";
import { summarizeAgenda } from "../Agenda/summarizeAgenda";
import MemberButton from "./MemberButton";
import WeekGrid from "./WeekGrid";

const AgendaWeek = ({ navigation, route }) => {
  const { t } = useI18n();
  const { businessId, isOwner, name, timezone } = useWorkplace();
  const today = useToday(timezone);
  const { staffId, date } = route.params;

  // Every date of a week shares the cache entry of its Monday.
  const query = useAgendaWeekQuery({ businessId, staffId, date: listWeekDates(date)[0] });
  const member = query.data?.team.find(({ id }) => id === staffId);
  const grid = <WeekGrid week={query.currentData} date={date} />;

  return (
    <Screen
      title={member?.name || t("agendaWeek.title")}
      subtitle={query.currentData ? summarizeAgenda(t, query.currentData) : name}
      actions={
        isOwner ? <MemberButton staffId={staffId} onChange={(id) => navigation.setParams({ staffId: id })} /> : null
      }
      belowTitle={
        <DateStepper unit="week" date={date} today={today} onChange={(next) => navigation.setParams({ date: next })} />
      }
      scroll={false}
    >
      <Column centered>
        <ZoneNote timezone={timezone} />
      </Column>
      <Loaded query={query} placeholder={grid}>
        {() => grid}
      </Loaded>
    </Screen>
  );
};

export default AgendaWeek;
