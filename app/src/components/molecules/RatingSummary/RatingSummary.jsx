import { useI18n } from "../../../hooks";
import { colors } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";

/** A business's stars as "4.9 (128)", or "New" while it has none. */
const RatingSummary = ({ business: { ratingAverage, ratingCount: count }, variant = "small" }) => {
  const { t, format } = useI18n();
  const average = count > 0 && format.typedAmount(ratingAverage.toFixed(1));
  return (
    <Row
      accessible
      role="img"
      aria-label={average ? t("discover.rating", { average, count }) : t("discover.noRatings")}
      gap={3}
    >
      <Icon name={average ? "star" : "sparkles"} size={13} color={colors.star} />
      <Text variant={variant}>{average ? `${average} (${format.number(count)})` : t("discover.new")}</Text>
    </Row>
  );
};

export default RatingSummary;
