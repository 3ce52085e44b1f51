import { useBusinessQuery } from "../../../api/businesses";
import {
  Column,
  Grid,
  Loaded,
  NotificationsButton,
  Screen,
  SetupChecklist,
  Skeleton,
  SuspendedBanner,
} from "../../../components";
import { useI18n, useIsTablet, useWorkplace } from "../../../hooks";
import { space } from "../../../theme";
import SidesSection from "../../account/Profile/SidesSection";
import AccountSection from "./AccountSection";
import BookingSection from "./BookingSection";
import BusinessCard from "./BusinessCard";
import PrivacySection from "./PrivacySection";
import ShareSection from "./ShareSection";
import WorkSection from "./WorkSection";

const Manage = () => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const business = useBusinessQuery(businessId);

  return (
    <Screen title={t("tabs.Manage")} actions={<NotificationsButton />}>
      <Loaded query={business} placeholder={<Skeleton cards={1} />}>
        {(loaded) => <BusinessCard business={loaded} />}
      </Loaded>
      <SetupChecklist />
      {business.data?.suspended ? <SuspendedBanner /> : <ShareSection />}
      <Grid columns={useIsTablet() ? 2 : 1} gap={space.card}>
        <Column gap={space.card}>
          <WorkSection />
          {business.data ? <BookingSection business={business.data} /> : null}
        </Column>
        <Column gap={space.card}>
          {business.data ? <PrivacySection businessId={businessId} /> : null}
          <AccountSection />
          <SidesSection />
        </Column>
      </Grid>
    </Screen>
  );
};

export default Manage;
