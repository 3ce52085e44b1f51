import { useBusinessQuery } from "../../../api/businesses";
import { useOpeningQuery } from "../../../api/discover";
import { useBusinessPostsInfiniteQuery, useBusinessStoriesQuery } from "../../../api/posts";
import { useServicesQuery } from "../../../api/services";
import { Banner, Button, Loaded, Screen, SuspendedBanner } from "../../../components";
import { useI18n, useRefetchAfter } from "../../../hooks";
import AddressSection from "./AddressSection";
import HeaderCard from "./HeaderCard";
import HoursSection from "./HoursSection";
import ProfileMenuButton from "./ProfileMenuButton";
import ServicesSection from "./ServicesSection";
import ShareButton from "./ShareButton";
import ShowcaseSection from "./ShowcaseSection";
import SideBySide from "./SideBySide";

const BusinessProfile = ({ navigation, route }) => {
  const { businessId } = route.params;
  const { t } = useI18n();
  const businessQuery = useBusinessQuery(businessId);
  const servicesQuery = useServicesQuery(businessId);
  const openingQuery = useOpeningQuery(businessId);
  const postsQuery = useBusinessPostsInfiniteQuery(businessId);
  const storiesQuery = useBusinessStoriesQuery(businessId);
  useRefetchAfter(openingQuery, openingQuery.currentData?.closesAt);

  const { name, suspended, blocked } = businessQuery.currentData ?? {};
  const isGone = businessQuery.error?.code === "not_found";
  const bookableIds = openingQuery.currentData?.bookableServiceIds ?? [];
  const canBook = !isGone && !suspended && !blocked && bookableIds.length > 0;
  const openBooking = (serviceId) => navigation.navigate("Book", { businessId, serviceId });
  const startBooking = () => openBooking(bookableIds.length === 1 ? bookableIds[0] : undefined);

  return (
    <Screen
      title={name ?? t("businessProfile.title")}
      actions={
        name && !isGone ? (
          <>
            {suspended ? null : <ShareButton businessId={businessId} name={name} />}
            <ProfileMenuButton business={businessQuery.currentData} />
          </>
        ) : null
      }
      footer={
        canBook ? <Button icon="calendar-outline" title={t("businessProfile.book")} onPress={startBooking} /> : null
      }
    >
      <Loaded query={[businessQuery, servicesQuery, openingQuery]}>
        {(business, services, opening) => (
          <>
            <HeaderCard business={business} opening={opening} stories={storiesQuery.currentData?.items} />
            {suspended ? <SuspendedBanner /> : null}
            {blocked ? <Banner icon="ban-outline" message={t("errors.blocked")} /> : null}
            {canBook || suspended || blocked ? null : (
              <Banner
                icon="calendar-outline"
                title={t("businessProfile.notBookable")}
                message={t("businessProfile.notBookableHint")}
              />
            )}
            <SideBySide
              aside={
                <>
                  <HoursSection weeklyHours={opening.weeklyHours} timezone={business.timezone} />
                  <AddressSection business={business} />
                </>
              }
            >
              <ServicesSection
                services={services.items}
                bookableIds={canBook ? bookableIds : []}
                onBook={openBooking}
              />
              <ShowcaseSection business={business} query={postsQuery} />
            </SideBySide>
          </>
        )}
      </Loaded>
    </Screen>
  );
};

export default BusinessProfile;
