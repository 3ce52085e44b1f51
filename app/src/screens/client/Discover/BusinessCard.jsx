import { useNavigation } from "@react-navigation/native";
import { memo } from "react";

import { Avatar, Card, Column, Icon, RatingSummary, Row, Text, Touchable } from "../../../components";
import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import FreeTime from "./FreeTime";
import { PICTURE_SIZE, styles } from "./styles";

// Not a ListCard, which is one button: a screen reader could not reach the free time inside it.
const BusinessCard = ({ business, selected }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { id, name, category, distanceKm, matchedService: service, nextFreeAt } = business;

  return (
    <Card edge selected={selected} style={styles.card}>
      <Touchable onPress={() => navigation.navigate("BusinessProfile", { businessId: id })} style={styles.summary}>
        <Avatar name={name} url={business.pictureUrl} size={PICTURE_SIZE} square />
        <Column fill gap={3} style={nextFreeAt && styles.aboveFreeTime}>
          <Text variant="heading" lines={2}>
            {name}
          </Text>
          <Row wrap gap={6} rowGap={3}>
            <Text variant="small">{joinDetails(t(`categories.${category}`), format.distance(distanceKm))}</Text>
            <RatingSummary business={business} />
          </Row>
          {service ? (
            <Text variant="label" color={colors.body}>
              {joinDetails(service.name, format.money(service.price, business.currency))}
            </Text>
          ) : null}
        </Column>
        <Icon name="chevron-forward" size={18} color={colors.muted} />
      </Touchable>
      {nextFreeAt ? <FreeTime business={business} /> : null}
    </Card>
  );
};

export default memo(BusinessCard);
