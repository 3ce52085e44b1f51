import { getPeriod, getPreviousPeriod } from "@citrine/core/periods";

import { Chip, Column, DateField, Grid, Row, Text } from "../../../components";
import { useI18n, useIsTablet } from "../../../hooks";
import { space } from "../../../theme";

const PRESET_UNITS = ["month", "quarter", "year"];

const RangeFields = ({ range, today, onChange }) => {
  const { t } = useI18n();
  const isTablet = useIsTablet();
  const presets = PRESET_UNITS.flatMap((unit) => [
    { title: t(`dataExport.current.${unit}`), period: getPeriod(unit, today) },
    { title: t(`dataExport.previous.${unit}`), period: getPreviousPeriod(unit, today) },
  ]);

  // A bound that passes the other one moves it too, so the range is always valid.
  const setFrom = (from) => onChange({ from, to: from > range.to ? from : range.to });
  const setTo = (to) => onChange({ from: to < range.from ? to : range.from, to });

  return (
    <Column>
      <Text role="heading" aria-level={2} variant="overline">
        {t("dataExport.range")}
      </Text>
      <Row wrap gap={space.tight}>
        {presets.map(({ title, period }) => (
          <Chip
            key={title}
            title={title}
            selected={period.from === range.from && period.to === range.to}
            onPress={() => onChange(period)}
          />
        ))}
      </Row>
      <Grid columns={isTablet ? 2 : 1}>
        <DateField label={t("dataExport.from")} value={range.from} today={today} onChange={setFrom} />
        <DateField label={t("dataExport.to")} value={range.to} today={today} onChange={setTo} />
      </Grid>
    </Column>
  );
};

export default RangeFields;
