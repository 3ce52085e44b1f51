import { useShareDownloadMutation } from "../api/downloads";
import { useAction } from "./useAction";

/** `[share, busy]`, where `share({path, params?, name})` fetches a file as the user and opens the share sheet. */
export const useShareDownload = () => {
  const [shareDownload] = useShareDownloadMutation();
  return useAction((file) => shareDownload(file).unwrap());
};
