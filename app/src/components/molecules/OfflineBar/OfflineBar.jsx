import { useI18n, useIsOnline } from "../../../hooks";
import { space, tones } from "../../../theme";
import Icon from "../../atoms/Icon/Icon";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import LastUpdate from "./LastUpdate";
import { styles } from "./styles";

const OfflineBar = () => {
  const { t } = useI18n();
  if (useIsOnline()) return null;
  return (
    <Row role="status" gap={space.tight} style={styles.bar}>
      <Icon name="cloud-offline-outline" size={16} color={tones.warning.ink} />
      <Text variant="label" color={tones.warning.ink}>
        {t("common.offline")}
      </Text>
      <LastUpdate />
    </Row>
  );
};

export default OfflineBar;
