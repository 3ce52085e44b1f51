import { LIMITS } from "@citrine/core/limits";
import { MIN_SERIES_VISITS } from "@citrine/core/schemas/series";
import { listRepeats } from "@citrine/core/series";

import { Loaded, PickerField, Text } from "../../../../components";
import { useI18n, useOverlays } from "../../../../hooks";
import { joinDetails } from "../../../../utils/joinDetails";
import RepeatList from "./RepeatList";

const INTERVALS = Array.from({ length: LIMITS.seriesIntervalWeeks }, (_unused, index) => index + 1);

/** The fields of a `useRecurrence` for a first visit at `start`. `isOptional` adds the choice not to repeat. */
const RecurrenceFields = ({ recurrence, start, timezone, isOptional }) => {
  const { t, format } = useI18n();
  const { choose } = useOverlays();
  const { intervalWeeks, visitCount } = recurrence.values;
  const formatInterval = (count) => (count > 0 ? t("series.interval", { count }) : t("series.never"));

  const longestSeries = listRepeats(start, timezone, { intervalWeeks, visitCount: LIMITS.seriesVisits });
  const countOptions = longestSeries.map(({ date }, index) => ({
    value: MIN_SERIES_VISITS + index,
    title: t("series.visitCount", { count: MIN_SERIES_VISITS + index }),
    detail: t("series.until", { date: format.fullDate(date) }),
  }));
  const selectedOption = countOptions.find(({ value }) => value === visitCount);

  const pickInterval = async () => {
    const intervals = isOptional ? [0, ...INTERVALS] : INTERVALS;
    const options = intervals.map((value) => ({ value, title: formatInterval(value) }));
    const picked = await choose({ title: t("series.repeat"), options, selected: intervalWeeks });
    recurrence.setIntervalWeeks(picked ?? intervalWeeks);
  };

  const pickVisitCount = async () => {
    const picked = await choose({ title: t("series.total"), options: countOptions, selected: visitCount });
    recurrence.setVisitCount(picked ?? visitCount);
  };

  return (
    <>
      <PickerField
        icon="repeat"
        label={t("series.repeat")}
        value={formatInterval(intervalWeeks)}
        onPress={pickInterval}
      />
      {intervalWeeks > 0 ? (
        <>
          <PickerField
            icon="layers-outline"
            label={t("series.total")}
            value={selectedOption.title}
            hint={joinDetails(selectedOption.detail, t("series.includesFirst"))}
            onPress={pickVisitCount}
          />
          {recurrence.isActive ? (
            <Loaded query={recurrence.query}>{() => <RepeatList recurrence={recurrence} timezone={timezone} />}</Loaded>
          ) : (
            <Text variant="muted">{t("series.chooseService")}</Text>
          )}
        </>
      ) : null}
    </>
  );
};

export default RecurrenceFields;
