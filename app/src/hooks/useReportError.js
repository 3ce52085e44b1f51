import { useCallback } from "react";

import { useGateways } from "../gateways/context";
import { useI18n } from "./useI18n";

/** Gives a failure's words for the user. One that is no refusal but a fault of ours also goes to crash reports. */
export const useReportError = () => {
  const { crashReports, haptics } = useGateways();
  const { wordError } = useI18n();
  return useCallback(
    (error) => {
      if (!error?.code) crashReports.record(error);
      haptics.warning();
      return wordError(error);
    },
    [crashReports, haptics, wordError],
  );
};
