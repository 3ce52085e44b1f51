import { useNavigation } from "@react-navigation/native";

import { EmptyState, Screen } from "../../../components";
import { useI18n } from "../../../hooks";

/** The screen for a post or story (`kind`) that was deleted, has expired or is not visible to the user. */
const Unavailable = ({ kind }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <Screen title={t(`posts.titles.${kind}`)} narrow>
      <EmptyState
        icon="leaf-outline"
        title={t(`posts.unavailable.${kind}`)}
        message={t(`posts.unavailableHint.${kind}`)}
        action={{ title: t("common.close"), variant: "outline", onPress: navigation.goBack }}
      />
    </Screen>
  );
};

export default Unavailable;
