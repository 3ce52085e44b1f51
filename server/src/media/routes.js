import { LIMITS } from "@citrine/core/limits";
import * as z from "zod";

import { get, post } from "../http/route.js";
import { SIZES } from "./files.js";
import { readImage } from "./readImage.js";
import { uploadImage } from "./uploadImage.js";

const imageSize = z.object({ size: z.enum(SIZES).default("full") });

export const mediaRoutes = [
  post("/media", { upload: LIMITS.imageBytes, creates: true, transaction: false }, (context, { file, headers }) =>
    uploadImage(context, file.buffer, headers["idempotency-key"]),
  ),

  get("/media/:mediaId.jpg", { access: "public", counted: false, query: imageSize }, async (context, request) => {
    const { mediaId } = request.params;
    const { size } = request.query;
    const bytes = await readImage(context, mediaId, size);
    // A cache may keep the bytes, but must ask each time whether its user may still see them.
    const headers = { "Cache-Control": "private, no-cache", ETag: `"${mediaId}-${size}"` };
    return (response) => response.set(headers).type("jpeg").send(bytes);
  }),
];
