import { pageBySeq } from "../http/paging.js";
import { mediaUrl } from "../media/urls.js";
import { findBlocked, findFollowed, findFollowers, findMuted } from "./queries.js";

const pageOfPeople = (context, find, search) =>
  pageBySeq(context.db, find, search, ({ seq, avatarId, ...person }) => ({
    ...person,
    avatarUrl: mediaUrl(context, avatarId),
  }));

const pageOfBusinesses = (context, find, page) =>
  pageBySeq(context.db, find, { ...page, userId: context.user.id }, ({ seq, pictureId, ...business }) => ({
    ...business,
    pictureUrl: mediaUrl(context, pictureId),
  }));

export const listFollowers = (context, businessId, { status, ...page }) =>
  pageOfPeople(context, findFollowers, { ...page, businessId, statuses: status ? [status] : ["pending", "active"] });

export const listBlocked = (context, businessId, page) => pageOfPeople(context, findBlocked, { ...page, businessId });

export const listFollowed = (context, page) => pageOfBusinesses(context, findFollowed, page);

export const listMuted = (context, page) => pageOfBusinesses(context, findMuted, page);
