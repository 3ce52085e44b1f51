import { kmBetween } from "@citrine/core/distance";

import { usePositionQuery } from "../../../api/discover";
import { Card, Column, Icon, RatingSummary, Row, Text } from "../../../components";
import { useI18n, useUser } from "../../../hooks";
import { colors } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import HeaderActions from "./HeaderActions";
import OpeningPill from "./OpeningPill";
import ProfileAvatar from "./ProfileAvatar";

// The header of a 320-point phone truncates longer names, so the card repeats them in full.
const MAX_HEADER_NAME_LENGTH = 22;

const HeaderCard = ({ business, opening, stories }) => {
  const { t, format } = useI18n();
  const { homePoint } = useUser();
  const here = usePositionQuery().data ?? homePoint;
  const { category, address, locality, point, followerCount: count } = business;
  const where = address ?? locality;

  return (
    <Card>
      {business.name.length > MAX_HEADER_NAME_LENGTH ? <Text variant="heading">{business.name}</Text> : null}
      <Row gap={12}>
        <ProfileAvatar business={business} stories={stories} />
        <Column fill gap={3}>
          <Row wrap rowGap={0}>
            <RatingSummary business={business} variant="strong" />
            {count > 0 ? (
              <Row gap={3}>
                <Icon name="people" size={13} color={colors.primary} />
                <Text variant="strong">{t("businessProfile.followers", { count, number: format.number(count) })}</Text>
              </Row>
            ) : null}
          </Row>
          <Text variant="small">
            {joinDetails(t(`categories.${category}`), here && format.distance(kmBetween(here, point)))}
          </Text>
          {where ? (
            <Row gap={3}>
              <Icon name="location-outline" size={13} color={colors.muted} />
              <Text variant="small" lines={2}>
                {where}
              </Text>
            </Row>
          ) : null}
          <OpeningPill opening={opening} timezone={business.timezone} />
        </Column>
      </Row>
      <HeaderActions business={business} />
    </Card>
  );
};

export default HeaderCard;
