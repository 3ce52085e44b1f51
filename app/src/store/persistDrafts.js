import { isAnyOf } from "@reduxjs/toolkit";

import { draftsRestored, selectDrafts } from "./drafts";
import { selectUser, sessionRestored, signedIn, signedOut } from "./session";

const STORAGE_KEY = "drafts";

const getFileNames = (state) => selectDrafts(state).flatMap(({ photos }) => photos.map(({ fileName }) => fileName));

/** Keeps the drafts across restarts, and deletes each photo file once no draft refers to it. */
export const persistDrafts = ({ store, listen, gateways: { storage, draftPhotos } }) => {
  const removeUnusedFiles = (fileNames) => {
    const usedFileNames = getFileNames(store.getState());
    const unusedFileNames = fileNames.filter((fileName) => !usedFileNames.includes(fileName));
    return Promise.all(unusedFileNames.map((fileName) => draftPhotos.remove(fileName)));
  };

  const resolvePhoto = async (photo) => ({ ...photo, uri: await draftPhotos.getUri(photo.fileName) });
  const resolveDraft = async (draft) => ({ ...draft, photos: await Promise.all(draft.photos.map(resolvePhoto)) });

  listen({
    matcher: isAnyOf(sessionRestored, signedIn),
    effect: async (_action, { dispatch, getState }) => {
      const user = selectUser(getState());
      if (!user) return;
      const storedDrafts = (await storage.read(STORAGE_KEY)) ?? [];
      const ownDrafts = storedDrafts.filter(({ userId }) => userId === user.id);
      dispatch(draftsRestored(await Promise.all(ownDrafts.map(resolveDraft))));
      await removeUnusedFiles(await draftPhotos.listFileNames());
    },
  });

  listen({
    predicate: (_action, state, previousState) => selectDrafts(state) !== selectDrafts(previousState),
    effect: async (action, { getState, getOriginalState }) => {
      const previousFileNames = getFileNames(getOriginalState());
      // On sign-out, `keepSession` clears the whole storage.
      if (!signedOut.match(action)) await storage.write(STORAGE_KEY, selectDrafts(getState()));
      await removeUnusedFiles(previousFileNames);
    },
  });
};
