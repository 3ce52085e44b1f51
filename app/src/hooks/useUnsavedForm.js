import { useContext, useEffect, useId } from "react";
import { useDispatch } from "react-redux";

import { OverlayIdContext } from "../overlays/context";
import { unsavedFormAdded, unsavedFormRemoved } from "../store/unsavedForms";

/** Lists the calling form in the store while `isDirty`, so that dismissing its sheet or changing side asks first. */
export const useUnsavedForm = (isDirty) => {
  const dispatch = useDispatch();
  const formId = useId();
  const overlayId = useContext(OverlayIdContext);

  useEffect(() => {
    if (!isDirty) return undefined;
    dispatch(unsavedFormAdded({ formId, overlayId }));
    return () => dispatch(unsavedFormRemoved(formId));
  }, [dispatch, formId, isDirty, overlayId]);
};
