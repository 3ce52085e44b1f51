import { getPeriod } from "@citrine/core/periods";
import { useState } from "react";

import { SaveButton, Screen, Text } from "../../../components";
import { useI18n, useShareDownload, useToday, useWorkplace } from "../../../hooks";
import DatasetPicker from "./DatasetPicker";
import RangeFields from "./RangeFields";

const Export = ({ route }) => {
  const { t } = useI18n();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const [dataset, setDataset] = useState(route.params?.dataset ?? "clients");
  const [range, setRange] = useState(() => getPeriod("month", today));
  const [shareDownload, isSharing] = useShareDownload();
  const hasRange = dataset !== "clients";

  const shareFile = () =>
    shareDownload({
      path: `/businesses/${businessId}/${dataset}.csv`,
      params: hasRange ? range : undefined,
      name: `${t(`dataExport.${dataset}.file`)}-${hasRange ? `${range.from}-${range.to}` : today}.csv`,
    });

  return (
    <Screen
      narrow
      title={t("dataExport.title")}
      footer={<SaveButton icon="share-outline" title={t("dataExport.share")} busy={isSharing} onPress={shareFile} />}
    >
      <DatasetPicker value={dataset} onChange={setDataset} />
      {hasRange ? <RangeFields range={range} today={today} onChange={setRange} /> : null}
      <Text variant="small" centered>
        {t("dataExport.formatHint")}
      </Text>
    </Screen>
  );
};

export default Export;
