import { nanoid } from "@reduxjs/toolkit";

import { draftChanged, draftRemoved, selectDraft, uploadEnded, uploadProgressed, uploadStarted } from "../store/drafts";
import { api } from "./api";
import { post, sendRequest } from "./http";
import { uploadRequest } from "./media";

// These are thunks, not mutations: RTK Query defers every invalidation while a mutation is pending, so a slow upload
// would stop the agenda from refreshing.

/** Sends one of a draft's requests. Signing out removes the draft, so the rest never go out as another account. */
const sendDraftRequest = (draftId, request) => async (dispatch, getState, extra) => {
  if (!selectDraft(getState(), draftId)) {
    throw Object.assign(new Error(`Draft ${draftId} was removed during its upload.`), { code: "signed_out" });
  }
  const { data, error } = await sendRequest(request, { dispatch, getState, extra });
  if (error) throw error;
  return data;
};

/** Uploads the photos that have no `mediaUrl` yet, saving each URL so that a retry resumes. Resolves to all the URLs. */
const uploadPhotos =
  (draft) =>
  async (dispatch, _getState, { gateways }) => {
    const draftId = draft.id;
    const photos = [...draft.photos];
    const reportProgress = (uploadedCount) =>
      dispatch(uploadProgressed({ draftId, percent: Math.round((100 * uploadedCount) / photos.length) }));

    for (const [index, photo] of photos.entries()) {
      if (!photo.mediaUrl) {
        const request = await uploadRequest(gateways.images, photo);
        const onUploadProgress = ({ progress = 0 }) => reportProgress(index + Math.min(progress, 1));
        const { url } = await dispatch(sendDraftRequest(draftId, { ...request, onUploadProgress }));
        photos[index] = { ...photo, mediaUrl: url };
        dispatch(draftChanged({ draftId, photos: [...photos] }));
      }
      reportProgress(index + 1);
    }
    return photos.map(({ mediaUrl }) => mediaUrl);
  };

const createPost = (draft) => async (dispatch) => {
  const { id, businessId, details, idempotencyKey } = draft;
  const mediaUrls = await dispatch(uploadPhotos(draft));
  await dispatch(
    sendDraftRequest(id, post(`/businesses/${businessId}/posts`, { ...details, mediaUrls, idempotencyKey })),
  );
};

/** The server removes an upload that is unused for 24 hours, so an older draft uploads its photos again. */
const createPostOrReupload = (draft) => async (dispatch) => {
  try {
    await dispatch(createPost(draft));
  } catch (error) {
    if (error.fields?.mediaUrls !== "not_your_upload") throw error;
    await dispatch(createPost({ ...draft, photos: draft.photos.map(({ mediaUrl, ...photo }) => photo) }));
  }
};

/** Publishes a draft and removes it. On failure it rejects, and the draft stays with its `error`. */
export const publishDraft = (draftId) => async (dispatch, getState) => {
  dispatch(uploadStarted(draftId));
  try {
    await dispatch(createPostOrReupload(selectDraft(getState(), draftId)));
    dispatch(draftRemoved(draftId));
  } catch (error) {
    dispatch(draftChanged({ draftId, error: { code: error.code, fields: error.fields } }));
    // The version before an edit was published. The owner is told, and may publish this one as a separate post.
    if (error.code === "key_reused") dispatch(draftChanged({ draftId, idempotencyKey: nanoid() }));
    throw error;
  } finally {
    dispatch(uploadEnded(draftId));
    dispatch(api.util.invalidateTags(["Posts"]));
  }
};
