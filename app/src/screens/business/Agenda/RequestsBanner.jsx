import { useNavigation } from "@react-navigation/native";
import { View } from "react-native";

import { Banner } from "../../../components";
import { useI18n } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";
import { styles } from "./styles";

const RequestsBanner = ({ count }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return count > 0 ? (
    <View style={styles.requests}>
      <Banner
        {...STATUS_LOOKS.pending}
        title={t("agenda.requestCount", { count })}
        onPress={() => navigation.navigate("Requests")}
      />
    </View>
  ) : null;
};

export default RequestsBanner;
