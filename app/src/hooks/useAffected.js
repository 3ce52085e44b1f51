import { useNavigation } from "@react-navigation/native";

import { useAffectedBookingsInfiniteQuery } from "../api/team";
import { useOverlays } from "../overlays/context";
import { useWorkplace } from "./useSession";

/** How many bookings wait for the owner because their team member is away or has left. */
export const useAffectedCount = () => {
  const { businessId, isOwner } = useWorkplace();
  return useAffectedBookingsInfiniteQuery(businessId, { skip: !isOwner }).data?.pages[0].total ?? 0;
};

/** Leaves a screen whose change is saved: for the bookings that it affected, or else back with a `message`. */
export const useFinishChange = () => {
  const navigation = useNavigation();
  const { toast } = useOverlays();
  return ({ affected }, message) => {
    if (affected.length > 0) return navigation.replace("AffectedBookings");
    toast(message);
    return navigation.goBack();
  };
};
