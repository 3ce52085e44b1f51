import { Card, Column, Row, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { colors, space } from "../../../theme";
import ChangePill from "./ChangePill";
import DailyChart from "./DailyChart";
import { formatPeriod } from "./formatPeriod";
import LegendItem from "./LegendItem";
import { getRatio } from "./scales";
import { SERIES_COLORS } from "./styles";

const IncomeCard = ({ unit, current, previous, today }) => {
  const { t, format } = useI18n();
  const { currency, timezone } = useWorkplace();
  const changePercent = Math.round((getRatio(current.income.total, previous.income.total) - 1) * 100);

  return (
    <Card>
      <Column gap={space.hair}>
        <Text role="heading" aria-level={2} variant="overline">
          {t("cash.totals.income")}
        </Text>
        <Row wrap>
          <Text variant="display" color={colors.money} lines={1} adjustsFontSizeToFit>
            {format.money(current.income.total, currency)}
          </Text>
          {Number(previous.income.total) > 0 ? (
            <ChangePill change={changePercent} formatChange={(percent) => format.percent(percent / 100)} />
          ) : null}
        </Row>
        <Text variant="muted">
          {t(`insights.${unit}.previousValue`, { value: format.money(previous.income.total, currency) })}
        </Text>
        {previous.cutoff ? (
          <Text variant="small">
            {t("insights.cutoff", {
              day: format.day(previous.cutoff, timezone),
              time: format.time(previous.cutoff, timezone),
            })}
          </Text>
        ) : null}
      </Column>
      <DailyChart unit={unit} currentDays={current.income.byDay} previousDays={previous.income.byDay} today={today} />
      <Row wrap gap={space.card}>
        <LegendItem color={SERIES_COLORS.previous} title={formatPeriod(format, unit, previous, today)} />
        <LegendItem color={SERIES_COLORS.current} title={formatPeriod(format, unit, current, today)} />
      </Row>
    </Card>
  );
};

export default IncomeCard;
