import { useNavigation } from "@react-navigation/native";

import { ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";

const FeedSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Section title={t("tabs.Feed")}>
      <ListRow icon="heart-outline" title={t("following.title")} onPress={() => navigation.navigate("Following")} />
      <ListRow
        icon="volume-mute-outline"
        title={t("following.mutedTitle")}
        onPress={() => navigation.navigate("MutedAccounts")}
      />
    </Section>
  );
};

export default FeedSection;
