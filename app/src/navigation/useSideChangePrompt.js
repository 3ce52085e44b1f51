import { useEffect } from "react";
import { useDispatch, useSelector } from "react-redux";

import { useOverlays } from "../hooks";
import { changeSide, selectBlockedSideChange, sideChangePrompted } from "../store/unsavedForms";

/** Asks whether to discard the unsaved forms that block a change of side, and makes the change on a yes. */
export const useSideChangePrompt = () => {
  const dispatch = useDispatch();
  const { confirmDiscard } = useOverlays();
  const sideChange = useSelector(selectBlockedSideChange);

  useEffect(() => {
    if (!sideChange) return;
    dispatch(sideChangePrompted());
    confirmDiscard().then((isConfirmed) => {
      if (isConfirmed) dispatch(changeSide(sideChange));
    });
  }, [confirmDiscard, dispatch, sideChange]);
};
