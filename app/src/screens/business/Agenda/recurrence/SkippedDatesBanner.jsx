import { Banner } from "../../../../components";
import { useI18n } from "../../../../hooks";

const MAX_LISTED_DATES = 3;

/** Names the skipped dates next to the save button, since the full list may be scrolled out of view. */
const SkippedDatesBanner = ({ recurrence: { values, selectedCount } }) => {
  const { t, format } = useI18n();
  const count = values.skipDates.length;
  if (count === 0) return null;
  if (selectedCount === 0) return <Banner tone="warning" message={t("series.noneSelected")} />;

  const listedDates = values.skipDates.slice(0, MAX_LISTED_DATES).map((date) => format.shortDate(date));
  const dates = listedDates.join(", ") + (count > MAX_LISTED_DATES ? ", …" : "");
  return <Banner tone="warning" message={t("series.skipped", { count, dates })} />;
};

export default SkippedDatesBanner;
