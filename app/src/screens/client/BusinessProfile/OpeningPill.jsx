import { dateIn, DAY, toMs } from "@citrine/core/time";

import { Pill } from "../../../components";
import { useI18n, useNow } from "../../../hooks";

const OpeningPill = ({ opening: { weeklyHours, opensAt, closesAt }, timezone }) => {
  const { t, format } = useI18n();
  const now = useNow();
  if (weeklyHours.length === 0) return null;
  if (!opensAt || toMs(closesAt) <= now) return <Pill tone="warning" icon="moon" title={t("businessProfile.closed")} />;

  if (now < toMs(opensAt)) {
    const date = dateIn(timezone, opensAt);
    const day = format.nearbyDay(date, dateIn(timezone, now)) ?? format.shortDay(date);
    const time = format.time(opensAt, timezone);
    return <Pill tone="warning" icon="moon" title={t("businessProfile.opensAt", { day, time })} />;
  }

  const words = toMs(closesAt) - now < DAY ? "businessProfile.openUntil" : "businessProfile.open";
  return <Pill tone="success" icon="time-outline" title={t(words, { time: format.time(closesAt, timezone) })} />;
};

export default OpeningPill;
