import { PAYMENT_METHODS } from "@citrine/core/cash";
import { toCents } from "@citrine/core/money";

import { Card, Column, Icon, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors, space } from "../../../theme";
import { METHOD_ICONS } from "./methodIcons";
import { styles } from "./styles";

const MethodTotals = ({ day: { totals, currency } }) => {
  const { t, format } = useI18n();
  const usesOther = toCents(totals.byMethod.other) !== 0;
  const methods = PAYMENT_METHODS.filter((method) => usesOther || method !== "other");
  return (
    <Row wrap>
      {methods.map((method) => (
        <Card key={method} flush style={usesOther ? styles.half : styles.third}>
          <Column accessible role="group" gap={space.hair} style={styles.method}>
            <Row gap={4}>
              <Icon name={METHOD_ICONS[method]} size={14} color={colors.muted} />
              <Text variant="small">{t(`cash.methods.${method}`)}</Text>
            </Row>
            <Text variant="strong">{format.money(totals.byMethod[method], currency)}</Text>
          </Column>
        </Card>
      ))}
    </Row>
  );
};

export default MethodTotals;
