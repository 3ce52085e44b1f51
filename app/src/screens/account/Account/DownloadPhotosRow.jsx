import { useShareLargeDownloadMutation } from "../../../api/downloads";
import { useAction, useI18n, useToday } from "../../../hooks";
import RequestRow from "./RequestRow";

const DownloadPhotosRow = () => {
  const { t } = useI18n();
  const today = useToday("UTC");
  const [shareLargeDownload] = useShareLargeDownloadMutation();
  const file = { path: "/me/pictures.zip", name: `citrine-${today}.zip`, mimeType: "application/zip" };
  const [downloadPhotos, isDownloading] = useAction(() => shareLargeDownload(file).unwrap());

  return (
    <RequestRow
      icon="images-outline"
      title={t("account.download.photos")}
      detail={t("account.download.photosHint")}
      busy={isDownloading}
      onPress={downloadPhotos}
    />
  );
};

export default DownloadPhotosRow;
