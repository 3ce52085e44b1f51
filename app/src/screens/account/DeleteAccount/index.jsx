import { useDeletionPreviewQuery } from "../../../api/accountSettings";
import { Banner, Loaded, Screen } from "../../../components";
import { useI18n } from "../../../hooks";
import BackupSection from "./BackupSection";
import DeleteButton from "./DeleteButton";
import PersonalSection from "./PersonalSection";
import WorkplaceSection from "./WorkplaceSection";

/** The first step of deletion: it lists the consequences. `DeleteButton` opens the second. */
const DeleteAccount = () => {
  const { t } = useI18n();
  const query = useDeletionPreviewQuery();
  const preview = query.currentData;

  return (
    <Screen
      title={t("deleteAccount.title")}
      narrow
      footer={preview && <DeleteButton workplaces={preview.workplaces} />}
    >
      <Loaded query={query}>
        {({ upcomingCount, workplaces }) => (
          <>
            <Banner tone="warning" title={t("deleteAccount.warning")} message={t("deleteAccount.warningHint")} />
            <BackupSection workplaces={workplaces} />
            {workplaces.map((workplace) => (
              <WorkplaceSection key={workplace.businessId} {...workplace} />
            ))}
            <PersonalSection upcomingCount={upcomingCount} />
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default DeleteAccount;
