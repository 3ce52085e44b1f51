import { Avatar, Card, Column, Grid, Pill, Row, Text } from "../../../components";
import { useI18n, useIsTablet, useWorkplace } from "../../../hooks";
import { colors, space, tones } from "../../../theme";
import ContactSection from "./ContactSection";
import { styles } from "./styles";

const Figure = ({ label, value, color }) => (
  <Column accessible centered gap={space.hair} style={styles.figure}>
    <Text variant="title" color={color}>
      {value}
    </Text>
    <Text variant="small">{label}</Text>
  </Column>
);

const Summary = ({ client }) => {
  const { t, format } = useI18n();
  const { currency } = useWorkplace();
  const { name, userId, visitCount, noShowCount, totalSpent } = client;

  return (
    <Grid columns={useIsTablet() ? 2 : 1}>
      <Card>
        <Row gap={space.card}>
          <Avatar name={name} size={64} />
          <Column fill gap={space.tight}>
            <Text role="heading" aria-level={2} variant="title">
              {name}
            </Text>
            {userId ? <Pill tone="success" icon="checkmark-circle" title={t("clients.usesApp")} /> : null}
            {client.blocked ? <Pill tone="danger" icon="ban" title={t("followers.blocked.status")} /> : null}
          </Column>
        </Row>
        <Row wrap gap={space.tight}>
          <Figure label={t("clients.figures.visits")} value={format.number(visitCount)} />
          <Figure
            label={t("clients.figures.noShows")}
            value={format.number(noShowCount)}
            color={noShowCount > 0 && tones.danger.ink}
          />
          <Figure label={t("clients.figures.spent")} value={format.money(totalSpent, currency)} color={colors.money} />
        </Row>
      </Card>
      <ContactSection client={client} />
    </Grid>
  );
};

export default Summary;
