import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AffectedBanner, Banner } from "../../../components";
import { useAffectedCount, useI18n } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";
import { styles } from "./styles";

const WaitingBanners = ({ requestCount }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const affectedCount = useAffectedCount();
  return requestCount > 0 || affectedCount > 0 ? (
    <View style={styles.waiting}>
      {requestCount > 0 ? (
        <Banner
          {...STATUS_LOOKS.pending}
          title={t("agenda.requestCount", { count: requestCount })}
          onPress={() => navigation.navigate("Requests")}
        />
      ) : null}
      <AffectedBanner />
    </View>
  ) : null;
};

export default WaitingBanners;
