import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { AffectedBanner, Banner, SuspendedBanner } from "../../../components";
import { useAffectedCount, useI18n, useIsSuspended } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";
import { styles } from "./styles";

const WaitingBanners = ({ requestCount }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const affectedCount = useAffectedCount();
  const isSuspended = useIsSuspended();
  return isSuspended || requestCount > 0 || affectedCount > 0 ? (
    <View style={styles.waiting}>
      {isSuspended ? <SuspendedBanner /> : null}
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
