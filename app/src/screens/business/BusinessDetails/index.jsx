import { useBusinessQuery } from "../../../api/businesses";
import { LoadedScreen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import DetailsForm from "./DetailsForm";

const BusinessDetails = () => {
  const { t } = useI18n();
  const business = useBusinessQuery(useWorkplace().businessId);
  return (
    <LoadedScreen query={business} title={t("details.title")}>
      {(loaded) => <DetailsForm business={loaded} />}
    </LoadedScreen>
  );
};

export default BusinessDetails;
