import { useI18n, useShareDownload, useToday, useUser } from "../../../hooks";
import RequestRow from "./RequestRow";

const DownloadDataRow = () => {
  const { t } = useI18n();
  const today = useToday("UTC");
  const isOwner = useUser().workplaces.some((workplace) => workplace.isOwner);
  const [shareDownload, isDownloading] = useShareDownload();

  return (
    <RequestRow
      icon="download-outline"
      title={t("account.download.title")}
      detail={t(isOwner ? "account.download.ownerHint" : "account.download.hint")}
      busy={isDownloading}
      onPress={() => shareDownload({ path: "/me/export", name: `citrine-${today}.json` })}
    />
  );
};

export default DownloadDataRow;
