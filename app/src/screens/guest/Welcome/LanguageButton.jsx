import { Icon, Text, Touchable } from "../../../components";
import { useI18n, useLanguageSwitch } from "../../../hooks";
import { colors } from "../../../theme";
import { styles } from "./styles";

const LanguageButton = () => {
  const { t } = useI18n();
  const { language, switchLanguage } = useLanguageSwitch();
  return (
    <Touchable label={`${t("profile.language")}: ${language}`} onPress={switchLanguage} style={styles.language}>
      <Icon name="language-outline" size={18} color={colors.inverse} />
      <Text variant="strong" color={colors.inverse}>
        {language}
      </Text>
      <Icon name="chevron-down" size={14} color={colors.inverse} />
    </Touchable>
  );
};

export default LanguageButton;
