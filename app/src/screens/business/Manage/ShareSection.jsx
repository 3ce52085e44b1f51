import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";

const ShareSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Section>
      <ListRow
        icon="qr-code-outline"
        title={t("share.title")}
        detail={t("share.hint")}
        onPress={() => navigation.navigate("ShareBusiness")}
      />
    </Section>
  );
};

export default ShareSection;
