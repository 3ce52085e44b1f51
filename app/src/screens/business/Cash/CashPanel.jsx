import { ENTRY_TYPES } from "@citrine/core/cash";

import { Column, Gradient, Icon, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors, gradients, space } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import { styles } from "./styles";

const CashPanel = ({ day: { dayKey, closed, totals, currency } }) => {
  const { t, format } = useI18n();
  return (
    <Gradient colors={closed ? gradients.danger : gradients.success} style={styles.panel}>
      <Row gap={space.tight}>
        <Icon name={closed ? "lock-closed" : "lock-open"} size={16} color={colors.inverse} />
        <Text variant="strong" color={colors.inverse}>
          {joinDetails(t(closed ? "cash.closed" : "cash.open"), format.day(dayKey))}
        </Text>
      </Row>
      <Text variant="display" color={colors.inverse} lines={1} adjustsFontSizeToFit>
        {format.money(totals.net, currency)}
      </Text>
      <Row wrap style={styles.inset}>
        {ENTRY_TYPES.map((type) => (
          <Column key={type} accessible role="group" gap={space.hair} style={styles.half}>
            <Text color={colors.inverse}>{t(`cash.totals.${type}`)}</Text>
            <Text variant="money" color={colors.inverse}>
              {format.money(totals[type], currency)}
            </Text>
          </Column>
        ))}
      </Row>
    </Gradient>
  );
};

export default CashPanel;
