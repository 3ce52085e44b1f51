import { createSlice } from "@reduxjs/toolkit";

import { signedOut } from "./session";

const initialState = { items: [], progressById: {} };

const findDraft = ({ items }, draftId) => items.find(({ id }) => id === draftId);

/**
 * Posts and stories that the server has not confirmed yet. `progressById` has a percentage for those being uploaded.
 * A draft is `{id, idempotencyKey, userId, businessId, details, photos, error?}`, and a photo is
 * `{fileName, uri, mediaUrl?}`, with `mediaUrl` once it is uploaded.
 */
const drafts = createSlice({
  name: "drafts",
  initialState,
  reducers: {
    draftsRestored: (state, { payload: restoredDrafts }) => {
      state.items = [...state.items, ...restoredDrafts];
    },
    draftAdded: (state, { payload: draft }) => {
      state.items.unshift(draft);
    },
    draftChanged: (state, { payload: { draftId, ...changes } }) => {
      const draft = findDraft(state, draftId);
      if (draft) Object.assign(draft, changes);
    },
    draftRemoved: (state, { payload: draftId }) => {
      state.items = state.items.filter(({ id }) => id !== draftId);
    },
    uploadStarted: (state, { payload: draftId }) => {
      state.progressById[draftId] = 0;
    },
    // axios throttles progress events, so one can arrive after the upload has failed.
    uploadProgressed: (state, { payload: { draftId, percent } }) => {
      if (draftId in state.progressById) state.progressById[draftId] = percent;
    },
    uploadEnded: (state, { payload: draftId }) => {
      delete state.progressById[draftId];
    },
  },
  extraReducers: (cases) => cases.addCase(signedOut, () => initialState),
  selectors: {
    selectDrafts: ({ items }) => items,
    selectDraft: findDraft,
    selectUploadPercent: ({ progressById }, draftId) => progressById[draftId],
  },
});

export const { draftsRestored, draftAdded, draftChanged, draftRemoved, uploadStarted, uploadProgressed, uploadEnded } =
  drafts.actions;
export const { selectDrafts, selectDraft, selectUploadPercent } = drafts.selectors;
export default drafts;
