import { hash, randomUUID } from "node:crypto";

import { LIMITS } from "@citrine/core/limits";
import { DAY, later } from "@citrine/core/time";
import sharp from "sharp";

import { createOnce } from "../http/idempotency.js";
import { Problem } from "../http/problem.js";
import { fileName, removeFiles, SIZES } from "./files.js";
import { insertMedia } from "./queries.js";
import { mediaUrl } from "./urls.js";

const THUMBNAIL_EDGE = 480;
const KEPT_UNUSED_MS = DAY;
const JPEG_START = Buffer.from([0xff, 0xd8, 0xff]);

const unreadable = (cause) => {
  throw new Problem("unreadable_image", { cause });
};

// sharp writes no metadata unless asked to.
const fitTo = (bytes, edge) =>
  sharp(bytes, { autoOrient: true })
    .resize(edge, edge, { fit: "inside", withoutEnlargement: true })
    .jpeg({ quality: 82 })
    .toBuffer({ resolveWithObject: true })
    .catch(unreadable);

const renderSizes = async (bytes) => {
  if (!bytes.subarray(0, JPEG_START.length).equals(JPEG_START)) throw new Problem("not_jpeg");
  const { width, height } = await sharp(bytes, { limitInputPixels: false }).metadata().catch(unreadable);
  if (width * height > LIMITS.imagePixels) throw new Problem("too_many_pixels");

  const full = await fitTo(bytes, LIMITS.imageEdge);
  return { full, thumb: await fitTo(full.data, THUMBNAIL_EDGE) };
};

const saveMedia = async (context, { id, width, height }) => {
  const { db, now, user } = context;
  await insertMedia(db, { id, ownerId: user.id, width, height, now, checkAt: later(now, KEPT_UNUSED_MS) });
  return { url: mediaUrl(context, id), width, height };
};

/** Decodes outside the transaction, so it applies the optional idempotency `key` itself. */
export const uploadImage = async (context, bytes, key) => {
  const images = await renderSizes(bytes);
  const id = randomUUID();
  const request = { route: "POST /media", key, input: { body: hash("sha256", bytes) } };
  let isRowInserted = false;
  try {
    for (const size of SIZES) await context.mediaStore.save(fileName(id, size), images[size].data);
    const reply = await createOnce(context, request, async (transaction) => {
      const media = await saveMedia(transaction, { ...images.full.info, id });
      isRowInserted = true;
      return media;
    });
    const isRepeat = reply.url !== mediaUrl(context, id);
    if (isRepeat) await removeFiles(context, id);
    return reply;
  } catch (cause) {
    // A COMMIT whose response was lost can have succeeded, and a retry then gets the URL of these files.
    const isOutcomeUnknown = isRowInserted && cause.code === "unavailable";
    if (!isOutcomeUnknown) await Promise.allSettled([removeFiles(context, id)]);
    throw cause instanceof Problem ? cause : new Problem("unavailable", { cause });
  }
};
