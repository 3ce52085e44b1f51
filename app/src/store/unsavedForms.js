import { createSlice } from "@reduxjs/toolkit";

import { pathRequested, selectSideId, sideChosen } from "./session";

/**
 * `forms` lists each mounted form that has unsaved changes, as `{formId, overlayId}`. `overlayId` is null outside a
 * sheet. `blockedSideChange` is the `{sideId, path}` that waits for the user to discard them.
 */
const unsavedForms = createSlice({
  name: "unsavedForms",
  initialState: { forms: [], blockedSideChange: null },
  reducers: {
    unsavedFormAdded: (state, { payload: form }) => {
      state.forms.push(form);
    },
    unsavedFormRemoved: (state, { payload: formId }) => {
      state.forms = state.forms.filter((form) => form.formId !== formId);
    },
    sideChangeBlocked: (state, { payload: sideChange }) => {
      state.blockedSideChange = sideChange;
    },
    sideChangePrompted: (state) => {
      state.blockedSideChange = null;
    },
  },
  selectors: {
    selectUnsavedForms: ({ forms }) => forms,
    selectBlockedSideChange: ({ blockedSideChange }) => blockedSideChange,
  },
});

export const { unsavedFormAdded, unsavedFormRemoved, sideChangePrompted } = unsavedForms.actions;
export const { selectUnsavedForms, selectBlockedSideChange } = unsavedForms.selectors;
export default unsavedForms;

/** Switches to `sideId`, which unmounts every open screen, and opens `path` there. */
export const changeSide =
  ({ sideId, path }) =>
  (dispatch) => {
    dispatch(sideChosen(sideId));
    dispatch(pathRequested(path));
  };

/** Opens `path` on the side `sideId`. If that would discard an unsaved form, `useSideChangePrompt` asks first. */
export const openPathOnSide =
  ({ sideId, path }) =>
  (dispatch, getState) => {
    if (sideId === selectSideId(getState())) return dispatch(pathRequested(path));
    if (selectUnsavedForms(getState()).length === 0) return dispatch(changeSide({ sideId, path }));
    return dispatch(unsavedForms.actions.sideChangeBlocked({ sideId, path }));
  };
