import { followerSearch, pageSearch } from "@citrine/core/schemas/showcase";

import { del, get, put } from "../http/route.js";
import { approveFollower } from "./approve.js";
import { block, unblock } from "./block.js";
import { endFollow, followBusiness } from "./follow.js";
import { listBlocked, listFollowed, listFollowers, listMuted } from "./lists.js";
import { mute, unmute } from "./mute.js";

const owner = { access: "owner" };
const onBusiness =
  (action) =>
  (context, { params, query }) =>
    action(context, params.businessId, query);
const onPerson =
  (action) =>
  (context, { params }) =>
    action(context, params.businessId, params.userId);

export const followingRoutes = [
  get("/me/follows", { query: pageSearch }, (context, { query }) => listFollowed(context, query)),
  put("/businesses/:businessId/follow", {}, onBusiness(followBusiness)),
  del("/businesses/:businessId/follow", {}, (context, { params }) =>
    endFollow(context, params.businessId, context.user.id),
  ),

  get("/me/mutes", { query: pageSearch }, (context, { query }) => listMuted(context, query)),
  put("/businesses/:businessId/mute", {}, onBusiness(mute)),
  del("/businesses/:businessId/mute", {}, onBusiness(unmute)),

  get("/businesses/:businessId/followers", { ...owner, query: followerSearch }, onBusiness(listFollowers)),
  put("/businesses/:businessId/followers/:userId", owner, onPerson(approveFollower)),
  del("/businesses/:businessId/followers/:userId", owner, onPerson(endFollow)),

  get("/businesses/:businessId/blocks", { ...owner, query: pageSearch }, onBusiness(listBlocked)),
  put("/businesses/:businessId/blocks/:userId", owner, onPerson(block)),
  del("/businesses/:businessId/blocks/:userId", owner, onPerson(unblock)),
];
