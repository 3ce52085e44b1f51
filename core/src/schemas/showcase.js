import * as z from "zod";

import { LIMITS } from "../limits.js";
import { id, line, page, paragraph } from "./fields.js";

export const PHOTOS_PER_KIND = { post: 10, story: 1 };

const kind = z.enum(Object.keys(PHOTOS_PER_KIND)).default("post");

export const postDetails = z.object({
  kind,
  caption: paragraph(LIMITS.captionLength).default(""),
  serviceId: id.nullish(),
  staffId: id.nullish(),
});

export const newPost = postDetails
  .extend({ mediaUrls: z.array(line(500)).min(1).max(PHOTOS_PER_KIND.post) })
  .refine((post) => post.kind === "post" || post.mediaUrls.length <= PHOTOS_PER_KIND.story, {
    message: `too_many:${PHOTOS_PER_KIND.story}`,
    path: ["mediaUrls"],
  });

/** The composer's form, whose photos are still files on the phone. */
export const postDraft = postDetails.extend({
  photos: z
    .array(z.looseObject({ uri: z.string() }))
    .min(1, "photo_required")
    .max(PHOTOS_PER_KIND.post),
});

export const postSearch = z.object({ kind, ...page });

export const followerSearch = z.object({ status: z.enum(["pending", "active"]).optional(), ...page });

export const pageSearch = z.object(page);
