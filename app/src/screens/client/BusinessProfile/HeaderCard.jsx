import { kmBetween } from "@citrine/core/distance";

import { usePositionQuery } from "../../../api/discover";
import { Avatar, Card, Column, RatingSummary, Row, Text } from "../../../components";
import { useI18n, useUser } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import HeaderActions from "./HeaderActions";
import OpeningPill from "./OpeningPill";

const HeaderCard = ({ business, opening }) => {
  const { t, format } = useI18n();
  const { homePoint } = useUser();
  const here = usePositionQuery().data ?? homePoint;
  const { name, pictureUrl, category, address, locality, point, followerCount: count } = business;

  return (
    <Card>
      <Row gap={12}>
        <Avatar name={name} url={pictureUrl} size={76} />
        <Column fill gap={3}>
          <Row wrap gap={0}>
            <RatingSummary business={business} variant="strong" />
            {count > 0 ? (
              <Text variant="strong">{` · ${t("businessProfile.followers", { count, number: format.number(count) })}`}</Text>
            ) : null}
          </Row>
          <Text variant="small">
            {joinDetails(
              t(`categories.${category}`),
              address ?? locality,
              here && format.distance(kmBetween(here, point)),
            )}
          </Text>
          <OpeningPill opening={opening} timezone={business.timezone} />
        </Column>
      </Row>
      <HeaderActions business={business} />
    </Card>
  );
};

export default HeaderCard;
