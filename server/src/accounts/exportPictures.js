import { dateIn } from "@citrine/core/time";
import { Zip, ZipDeflate } from "fflate";

import { streamAttachment } from "../http/streamAttachment.js";
import { fileName } from "../media/files.js";
import { PERSONAL_SECTIONS } from "./exportQueries.js";

// fflate does not write ZIP64, so a larger archive would be corrupt.
const MAX_ARCHIVE_BYTES = 4_000_000_000;

// One picture is in memory at a time.
async function* generateZip({ mediaStore }, pictures) {
  const chunks = [];
  const zip = new Zip((error, chunk) => {
    if (error) throw error;
    chunks.push(chunk);
  });
  let byteCount = 0;

  for (const { mediaId, createdAt } of pictures) {
    const bytes = await mediaStore.read(fileName(mediaId, "full"));
    byteCount += bytes.length;
    if (byteCount > MAX_ARCHIVE_BYTES) throw new Error(`The picture archive exceeds ${MAX_ARCHIVE_BYTES} bytes.`);

    // JPEG does not compress, but Java's ZipInputStream rejects a streamed entry that is stored without DEFLATE.
    const entry = Object.assign(new ZipDeflate(`${mediaId}.jpg`, { level: 0 }), { mtime: createdAt });
    zip.add(entry);
    entry.push(bytes, true);
    yield* chunks.splice(0);
  }
  zip.end();
  yield* chunks;
}

/** A route's reply: a ZIP file of the user's uploads, each under the file name of its URL in `exportAccount`. */
export const exportPictures = async (context) => {
  const { db, now, user } = context;
  const pictures = await PERSONAL_SECTIONS.pictures(db, { userId: user.id });
  return streamAttachment(`citrine-${dateIn("UTC", now)}.zip`, generateZip(context, pictures));
};
