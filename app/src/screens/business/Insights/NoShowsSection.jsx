import { Section } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { colors } from "../../../theme";
import ChangePill from "./ChangePill";
import RingSummary from "./RingSummary";
import { getRatio } from "./scales";

const NoShowsSection = ({ unit, current, previous }) => {
  const { t, format } = useI18n();
  const { currency } = useWorkplace();
  const { completedCount, noShowCount, noShowValue } = current.visits;
  const visitCount = completedCount + noShowCount;
  if (visitCount === 0) return null;

  const lostValue = t("insights.noShows.lost", { amount: format.money(noShowValue, currency) });
  return (
    <Section title={t("insights.noShows.title")} aside={noShowCount > 0 ? lostValue : undefined}>
      <RingSummary
        ratio={getRatio(noShowCount, visitCount)}
        color={colors.danger}
        title={t("insights.noShows.share", { missed: format.number(noShowCount), count: visitCount })}
        detail={t(`insights.${unit}.previousValue`, { value: format.number(previous.visits.noShowCount) })}
      >
        <ChangePill lowerIsBetter change={noShowCount - previous.visits.noShowCount} formatChange={format.number} />
      </RingSummary>
    </Section>
  );
};

export default NoShowsSection;
