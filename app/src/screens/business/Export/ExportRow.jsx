import { useNavigation } from "@react-navigation/native";

import { ListRow } from "../../../components";
import { useI18n } from "../../../hooks";

/** Opens the Export screen, with `dataset` preselected if given. */
const ExportRow = ({ dataset }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  return (
    <ListRow
      icon="download-outline"
      title={t("dataExport.title")}
      detail={t("dataExport.summary")}
      onPress={() => navigation.navigate("Export", { dataset })}
    />
  );
};

export default ExportRow;
