import { useSelector } from "react-redux";

import { selectIsOnline } from "../store/connection";
import { selectSideId, selectUser, selectWorkplace } from "../store/session";

export const useUser = () => useSelector(selectUser);

/** `{businessId, staffId, isOwner, name, timezone, currency, country}`, or undefined on the client side. */
export const useWorkplace = () => useSelector(selectWorkplace);

export const useSideId = () => useSelector(selectSideId);

export const useIsOnline = () => useSelector(selectIsOnline);
