import { useBusinessQuery } from "../api/businesses";
import { useWorkplace } from "./useSession";

/** Whether a moderator has suspended the current workplace. */
export const useIsSuspended = () =>
  useBusinessQuery(useWorkplace().businessId, { refetchOnMountOrArgChange: false }).data?.suspended === true;
