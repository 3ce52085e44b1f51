import { useCallback } from "react";

import { useGateways } from "../gateways/context";
import { useI18n } from "./useI18n";

// The API and the gateways refuse with lower-case codes. Native modules fail with codes such as ERR_FILE_SYSTEM.
const isRefusal = (error) => /^[a-z_]+$/.test(error?.code ?? "");

/** Returns `reportError(error)`, which gives the user's message and sends any error but a refusal to crash reports. */
export const useReportError = () => {
  const { crashReports, haptics } = useGateways();
  const { wordError } = useI18n();
  return useCallback(
    (error) => {
      // Signing out aborts the mutations in flight.
      if (!isRefusal(error) && error?.name !== "AbortError") crashReports.record(error);
      haptics.warning();
      return wordError(error);
    },
    [crashReports, haptics, wordError],
  );
};
