import { useBusinessQuery } from "../../../api/businesses";
import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { EmptyState, LoadedScreen, Screen } from "../../../components";
import { useI18n } from "../../../hooks";
import BookingFlow from "./BookingFlow";

/**
 * Params: `{businessId, serviceId?, extraServiceIds?, staffId?, date?, postId?, photoIndex?}`. It opens on the first
 * step that they leave unanswered. A `staffId` of "any", or a `date`, also answers who.
 */
const Book = ({ navigation, route: { params } }) => {
  const { t } = useI18n();
  const { businessId } = params;
  const businessQuery = useBusinessQuery(businessId);
  const queries = [businessQuery, useServicesQuery(businessId), useTeamQuery(businessId)];

  if (businessQuery.currentData?.blocked) {
    const backAction = { title: t("common.back"), variant: "outline", onPress: navigation.goBack };
    return (
      <Screen title={t("book.title")} narrow>
        <EmptyState icon="ban-outline" title={t("errors.blocked")} action={backAction} />
      </Screen>
    );
  }

  return (
    <LoadedScreen title={t("book.title")} query={queries}>
      {(business, services, team) => (
        <BookingFlow
          // A notice can open another booking over this one.
          key={JSON.stringify(params)}
          params={params}
          business={business}
          services={services.items.filter(({ active, staffIds }) => active && staffIds.length > 0)}
          team={team.items}
        />
      )}
    </LoadedScreen>
  );
};

export default Book;
