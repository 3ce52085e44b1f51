import { LEGAL_PATHS } from "@citrine/core/paths";

import { useI18n, useOpenWebPage } from "../../../hooks";
import { colors } from "../../../theme";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import Touchable from "../../atoms/Touchable/Touchable";
import { styles } from "./styles";

/** Links to the two documents that a user accepts at sign-up. */
const LegalLinks = () => {
  const { t } = useI18n();
  const openWebPage = useOpenWebPage();
  return (
    <Row gap={0} style={styles.links}>
      {["terms", "privacy"].map((name) => (
        <Touchable key={name} role="link" style={styles.link} onPress={() => openWebPage(LEGAL_PATHS[name])}>
          <Text variant="label" color={colors.money} centered>
            {t(`legal.pages.${name}`)}
          </Text>
        </Touchable>
      ))}
    </Row>
  );
};

export default LegalLinks;
