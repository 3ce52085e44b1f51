import { useBusinessQuery } from "../../../api/businesses";
import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { LoadedScreen } from "../../../components";
import { useWorkplace } from "../../../hooks";

/** Draws a screen from the workplace's `{business, services, team}`, once all are in. `refresh` reads them again. */
const WithOffer = ({ title, children }) => {
  const { businessId } = useWorkplace();
  const queries = [useBusinessQuery(businessId), useServicesQuery(businessId), useTeamQuery(businessId)];
  const refresh = () => Promise.all(queries.map(({ refetch }) => refetch()));
  return (
    <LoadedScreen title={title} query={queries}>
      {(business, services, team) => children({ business, services: services.items, team: team.items, refresh })}
    </LoadedScreen>
  );
};

export default WithOffer;
