import { useBusinessQuery } from "../../../api/businesses";
import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { LoadedScreen } from "../../../components";
import { useI18n } from "../../../hooks";
import BookingFlow from "./BookingFlow";

/**
 * Params: `{businessId, serviceId?, extraServiceIds?, staffId?, date?, postId?, photoIndex?}`. It opens on the first
 * step that they leave unanswered. A `staffId` of "any", or a `date`, also answers who.
 */
const Book = ({ route: { params } }) => {
  const { t } = useI18n();
  const { businessId } = params;
  const queries = [useBusinessQuery(businessId), useServicesQuery(businessId), useTeamQuery(businessId)];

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
