import { nanoid } from "@reduxjs/toolkit";

import { draftAdded, draftChanged } from "./drafts";
import { selectUser } from "./session";

const storePhoto = async (draftPhotos, photo) => {
  if (photo.fileName) return photo;
  const fileName = `${nanoid()}.jpg`;
  await draftPhotos.save(fileName, photo.uri);
  return { fileName, uri: await draftPhotos.getUri(fileName) };
};

/** Saves the composer's values as a new draft, or over `draftId`, and resolves to the draft's id. */
export const saveDraft =
  ({ draftId, businessId, values: { photos: pickedPhotos, ...details } }) =>
  async (dispatch, getState, { gateways }) => {
    const userId = selectUser(getState()).id;
    const photos = await Promise.all(pickedPhotos.map((photo) => storePhoto(gateways.draftPhotos, photo)));

    if (draftId) {
      // An edit keeps the idempotency key, because an earlier attempt may have been saved with its reply lost.
      dispatch(draftChanged({ draftId, details, photos, error: null }));
      return draftId;
    }
    const id = nanoid();
    dispatch(draftAdded({ id, idempotencyKey: nanoid(), userId, businessId, details, photos }));
    return id;
  };
