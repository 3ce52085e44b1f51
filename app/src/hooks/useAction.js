import { useRef, useState } from "react";

import { useOverlays } from "../overlays/context";
import { useReportError } from "./useReportError";

/** `[run, busy]` for an async action behind a button: a second tap is ignored, and a failure is shown. */
export const useAction = (action) => {
  const { toast } = useOverlays();
  const reportError = useReportError();
  const [busy, setBusy] = useState(false);
  const running = useRef(false);

  const run = async (...values) => {
    if (running.current) return;
    running.current = true;
    setBusy(true);
    try {
      await action(...values);
    } catch (error) {
      toast(reportError(error), "danger");
    } finally {
      running.current = false;
      setBusy(false);
    }
  };
  return [run, busy];
};
