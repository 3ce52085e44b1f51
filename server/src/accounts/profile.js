import { fold } from "../db/fold.js";
import { found } from "../http/problem.js";
import { mediaUrl, pictureIdAfter } from "../media/urls.js";
import { findUser, lockUser, updateUser } from "./queries.js";

export const readProfile = async (context, userId) => {
  const { avatarId, ...user } = await findUser(context.db, { userId });
  return { ...user, avatarUrl: mediaUrl(context, avatarId) };
};

export const changeProfile = async (context, { acceptTerms, avatarUrl, notifPrefs, ...changes }) => {
  const { db, now, user } = context;
  const current = found(await lockUser(db, { userId: user.id }));
  await updateUser(db, {
    ...current,
    // A label describes one point.
    ...("homePoint" in changes && { homeLabel: null }),
    ...changes,
    foldedName: fold(changes.displayName ?? current.displayName),
    avatarId: await pictureIdAfter(context, current.avatarId, { avatarUrl }),
    notifPrefs: { ...current.notifPrefs, ...notifPrefs },
    termsAcceptedAt: current.termsAcceptedAt ?? (acceptTerms ? now : null),
  });
  return readProfile(context, user.id);
};
