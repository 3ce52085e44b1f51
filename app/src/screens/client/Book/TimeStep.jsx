import { capitalise } from "@citrine/core/format";

import { Loaded, Screen, ZoneNote } from "../../../components";
import { useI18n } from "../../../hooks";
import ContinueBar from "./ContinueBar";
import DayStrip from "./DayStrip";
import NoTimes from "./NoTimes";
import TimeGrid from "./TimeGrid";
import { hasSlots, useFreeTimes } from "./useFreeTimes";
import WaitlistBar from "./WaitlistBar";

/** Picks a day, then a time, for a new booking or a move. `children` go above the days. */
const TimeStep = ({ header, search, timezone, phone, preferredDate, chosenStart, onPick, children }) => {
  const { format } = useI18n();
  const { days, slots, date, setDate } = useFreeTimes(search, timezone, preferredDate);

  const chosen = slots.currentData?.items.find(({ start }) => start === chosenStart);
  const day = days.currentData?.items.find((candidate) => candidate.date === date);
  const offersWaitlist = !search.moving && day?.open && !hasSlots(day);
  const continueBar = chosen && (
    <ContinueBar
      title={capitalise(format.shortDay(date))}
      detail={format.timeRange(chosen, timezone)}
      onPress={() => onPick(chosen)}
    />
  );

  return (
    <Screen {...header} footer={offersWaitlist ? <WaitlistBar search={{ ...search, date }} /> : continueBar}>
      {children}
      <Loaded query={days}>
        {({ items: allDays }) => (
          <>
            <DayStrip days={allDays} date={date} onPick={setDate} />
            <ZoneNote timezone={timezone} />
            <Loaded query={slots}>
              {({ items }) =>
                items.length > 0 ? (
                  <TimeGrid slots={items} timezone={timezone} chosen={chosen} onPick={onPick} />
                ) : (
                  <NoTimes days={allDays} date={date} phone={phone} onPick={setDate} />
                )
              }
            </Loaded>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default TimeStep;
