import { CLIENT_SIDE } from "@citrine/core/sides";

import { useUnreadNoticesQuery } from "../../../api/notifications";
import { useSideId, useUser } from "../../../hooks";

/** `{sideId, name, unreadCount}` for each other side of the app that has unread notices. Only workplaces have a `name`. */
export const useOtherUnreadSides = () => {
  const currentSideId = useSideId();
  const { workplaces } = useUser();
  const countBySide = useUnreadNoticesQuery().data?.countBySide ?? {};

  return [{ sideId: CLIENT_SIDE }, ...workplaces.map(({ businessId, name }) => ({ sideId: businessId, name }))]
    .map((side) => ({ ...side, unreadCount: countBySide[side.sideId] }))
    .filter(({ sideId, unreadCount }) => sideId !== currentSideId && unreadCount > 0);
};
