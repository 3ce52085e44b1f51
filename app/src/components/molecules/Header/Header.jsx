import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { useAnnouncement, useI18n, useIsInTabs } from "../../../hooks";
import { colors, maxFontScales } from "../../../theme";
import Column from "../../atoms/Column/Column";
import Gradient from "../../atoms/Gradient/Gradient";
import IconButton from "../../atoms/IconButton/IconButton";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/**
 * `actions` are round buttons, `progress` is `{step, steps}` and `children` go under the title.
 * A pushed screen gets a back button; `onBack` replaces what it does, and null removes it.
 */
const Header = ({ title, subtitle, actions, progress, onBack, children }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { top, left, right } = useSafeAreaInsets();
  const isPushed = !useIsInTabs() && navigation.canGoBack();
  const goBack = onBack === undefined && isPushed ? navigation.goBack : onBack;
  // The steps of a flow share one native screen, so the system announces no change of screen.
  useAnnouncement(progress && title);

  return (
    <Gradient style={{ paddingTop: top, paddingLeft: left, paddingRight: right }}>
      <Column style={styles.content}>
        <Row style={styles.bar}>
          {goBack ? <IconButton onDark icon="arrow-back" label={t("common.back")} onPress={goBack} /> : null}
          <Column fill gap={0}>
            <Text
              role="heading"
              variant="title"
              color={colors.inverse}
              lines={2}
              maxFontSizeMultiplier={maxFontScales.compact}
            >
              {title}
            </Text>
            {subtitle ? (
              <Text variant="small" color={colors.inverse} lines={1} maxFontSizeMultiplier={maxFontScales.compact}>
                {subtitle}
              </Text>
            ) : null}
          </Column>
          {actions}
        </Row>
        {progress ? (
          <Row accessible role="progressbar" aria-label={t("common.step", progress)} gap={6}>
            {Array.from({ length: progress.steps }, (_unused, index) => (
              <View key={index} style={[styles.step, index < progress.step && styles.reached]} />
            ))}
          </Row>
        ) : null}
        {children}
      </Column>
    </Gradient>
  );
};

export default Header;
