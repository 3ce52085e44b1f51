import { Section } from "../../../components";
import { useI18n, useShareDownload, useToday } from "../../../hooks";
import DownloadDataRow from "../Account/DownloadDataRow";
import DownloadPhotosRow from "../Account/DownloadPhotosRow";
import RequestRow from "../Account/RequestRow";

const ClientListRow = ({ businessId, name }) => {
  const { t } = useI18n();
  const today = useToday("UTC");
  const [shareDownload, isDownloading] = useShareDownload();
  const file = { path: `/businesses/${businessId}/clients.csv`, name: `citrine-${today}.csv` };

  return (
    <RequestRow
      icon="grid-outline"
      title={t("deleteAccount.clientList")}
      detail={t("deleteAccount.clientListHint", { business: name })}
      busy={isDownloading}
      onPress={() => shareDownload(file)}
    />
  );
};

const BackupSection = ({ workplaces }) => {
  const { t } = useI18n();
  const businesses = workplaces.filter(({ isOwner }) => isOwner);
  return (
    <Section title={t("deleteAccount.backup")}>
      <DownloadDataRow />
      {businesses.length > 0 ? <DownloadPhotosRow /> : null}
      {businesses.map((business) => (
        <ClientListRow key={business.businessId} {...business} />
      ))}
    </Section>
  );
};

export default BackupSection;
