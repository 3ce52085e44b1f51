import { MOST_STARS } from "@citrine/core/appointments";
import { AccessibilityInfo } from "react-native";

import { useRateVisitMutation } from "../../../api/appointments";
import { Card, Column, Icon, Row, Text, Touchable } from "../../../components";
import { useAction, useGateways, useI18n, useIsOnline } from "../../../hooks";
import { colors, space } from "../../../theme";
import { styles } from "./styles";

const SCORES = Array.from({ length: MOST_STARS }, (_unused, index) => index + 1);

const RatingCard = ({ booking: { id, stars } }) => {
  const { t } = useI18n();
  const { haptics } = useGateways();
  const isOnline = useIsOnline();
  const [rateVisit] = useRateVisitMutation();
  const [rate] = useAction(async (score) => {
    haptics.tap();
    await rateVisit({ appointmentId: id, stars: score }).unwrap();
    AccessibilityInfo.announceForAccessibility(t("bookings.rating.thanks"));
  });

  return (
    <Card>
      <Column centered gap={space.hair}>
        <Text variant="heading" centered>
          {t(stars ? "bookings.rating.thanks" : "bookings.rating.question")}
        </Text>
        <Row role="radiogroup" aria-label={t("bookings.rating.question")} gap={0}>
          {SCORES.map((score) => (
            <Touchable
              key={score}
              role="radio"
              aria-checked={score === stars}
              label={t("bookings.rating.stars", { count: score })}
              disabled={!isOnline}
              onPress={() => rate(score)}
              style={styles.star}
            >
              <Icon name={score <= stars ? "star" : "star-outline"} size={32} color={colors.star} />
            </Touchable>
          ))}
        </Row>
        <Text variant="small" centered>
          {t(stars ? "bookings.rating.change" : "bookings.rating.onlyAverage")}
        </Text>
      </Column>
    </Card>
  );
};

export default RatingCard;
