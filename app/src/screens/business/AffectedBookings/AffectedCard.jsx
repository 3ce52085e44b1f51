import { visitName } from "@citrine/core/appointments";

import { Button, Card, Chip, Column, IconButton, Pill, Row, Text } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";
import { space } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import { styles } from "./styles";
import { useRemedies } from "./useRemedies";

const REASON_ICONS = { time_off: "airplane", outside_hours: "time", member_removed: "person-remove" };

// In a large team, the others are reached through "Move or reassign".
const MOST_SUGGESTED = 6;

const AffectedCard = ({ booking }) => {
  const { t, format, wordClient } = useI18n();
  const isOnline = useIsOnline();
  const { handTo, move, chooseOther, busy } = useRemedies(booking);
  const { freeColleagues, reason, staffName } = booking;
  const client = wordClient(booking);
  const when = format.moment(booking.start, booking.timezone);

  return (
    <Card edge role="group" aria-label={`${client}, ${when}`} style={styles.card}>
      <Row style={styles.top}>
        <Column fill gap={space.hair}>
          <Text variant="heading">{when}</Text>
          <Text variant="strong" lines={2}>
            {client}
          </Text>
          <Text variant="small" lines={2}>
            {joinDetails(visitName(booking.lines), staffName || t("common.deletedUser"))}
          </Text>
          <Pill tone="warning" icon={REASON_ICONS[reason]} title={t(`affected.reasons.${reason}`)} />
        </Column>
        <IconButton icon="ellipsis-horizontal" label={t("affected.more")} onPress={chooseOther} />
      </Row>
      <Column gap={space.tight} style={styles.remedies}>
        <Text variant="label">{t(freeColleagues.length > 0 ? "affected.handTo" : "affected.nobodyFree")}</Text>
        {freeColleagues.length > 0 ? (
          <Row wrap gap={space.tight}>
            {freeColleagues.slice(0, MOST_SUGGESTED).map((colleague) => (
              <Chip
                key={colleague.id}
                icon="arrow-redo-outline"
                title={colleague.name}
                label={t("affected.handToName", { name: colleague.name })}
                disabled={busy || !isOnline}
                onPress={() => handTo(colleague)}
              />
            ))}
          </Row>
        ) : (
          <Button variant="outline" icon="calendar-outline" title={t("affected.move")} onPress={move} />
        )}
      </Column>
    </Card>
  );
};

export default AffectedCard;
