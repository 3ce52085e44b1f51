import { offersAll, visitOf } from "@citrine/core/appointments";
import { useState } from "react";

export const ANYONE = "any";

/** The services and team member chosen so far. One that the business no longer offers counts as not chosen. */
export const useChoices = ({ params, services, team }) => {
  const [askedIds, setServiceIds] = useState([params.serviceId].concat(params.extraServiceIds));
  const [staffId, setStaffId] = useState(params.staffId ?? (params.date && ANYONE));

  const chosen = askedIds.flatMap((serviceId) => services.find(({ id }) => id === serviceId) ?? []);
  const serviceIds = chosen.map(({ id }) => id);
  const candidates = team.filter((member) => offersAll(member, serviceIds));
  const member = candidates.length === 1 ? candidates[0] : candidates.find(({ id }) => id === staffId);

  return {
    serviceIds,
    setServiceIds,
    lostService: chosen.length < askedIds.filter(Boolean).length,
    forgetLostServices: () => setServiceIds(serviceIds),
    visit: chosen.length > 0 && candidates.length > 0 ? visitOf(chosen) : null,
    candidates,
    member,
    wantsAnyone: staffId === ANYONE,
    setStaffId,
    request: { serviceId: serviceIds[0], extraServiceIds: serviceIds.slice(1), staffId: member?.id },
  };
};
