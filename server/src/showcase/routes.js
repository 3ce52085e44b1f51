import { newPost, pageSearch, postSearch } from "@citrine/core/schemas/showcase";

import { del, get, post, put } from "../http/route.js";
import { publishPost } from "./publishPost.js";
import { listFollowedPosts, listShowcase, markStorySeen, readPost } from "./readPosts.js";
import { removePost } from "./removePosts.js";

export const showcaseRoutes = [
  get("/feed", { query: pageSearch }, (context, { query }) => listFollowedPosts(context, { ...query, kind: "post" })),
  get("/stories", { query: pageSearch }, (context, { query }) =>
    listFollowedPosts(context, { ...query, kind: "story" }),
  ),

  get("/businesses/:businessId/posts", { query: postSearch }, (context, { params, query }) =>
    listShowcase(context, params.businessId, query),
  ),
  post(
    "/businesses/:businessId/posts",
    { access: "owner", body: newPost, creates: true },
    (context, { params, body }) => publishPost(context, params.businessId, body),
  ),

  get("/posts/:postId", {}, (context, { params }) => readPost(context, params.postId)),
  del("/posts/:postId", {}, (context, { params }) => removePost(context, params.postId)),
  put("/posts/:postId/seen", { transaction: false }, (context, { params }) => markStorySeen(context, params.postId)),
];
