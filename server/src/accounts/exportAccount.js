import { dateIn } from "@citrine/core/time";

import { streamAttachment } from "../http/streamAttachment.js";
import { mediaUrl } from "../media/urls.js";
import { BUSINESS_SECTIONS, PERSONAL_SECTIONS } from "./exportQueries.js";
import { readProfile } from "./profile.js";

const ROWS_PER_CHUNK = 500;

const serialiseRow = (context, { mediaId, ...row }) =>
  JSON.stringify(mediaId ? { ...row, pictureUrl: mediaUrl(context, mediaId) } : row);

// One section is in memory at a time, and each record takes one line.
async function* generateJson(context, profile) {
  const { db, now, user } = context;
  const isOwner = user.workplaces.some((workplace) => workplace.isOwner);
  const sections = { ...PERSONAL_SECTIONS, ...(isOwner && BUSINESS_SECTIONS) };

  yield `{\n"exportedAt": ${JSON.stringify(now)},\n"profile": ${JSON.stringify(profile)}`;
  for (const [name, findRows] of Object.entries(sections)) {
    const rows = await findRows(db, { userId: user.id });
    yield `,\n"${name}": [`;
    for (let offset = 0; offset < rows.length; offset += ROWS_PER_CHUNK) {
      const lines = rows.slice(offset, offset + ROWS_PER_CHUNK).map((row) => `\n  ${serialiseRow(context, row)}`);
      yield `${offset > 0 ? "," : ""}${lines.join(",")}`;
    }
    yield "]";
  }
  yield "\n}\n";
}

/** A route's reply: one JSON file with the user's data and, for an owner, that of their businesses. */
export const exportAccount = async (context) => {
  const profile = await readProfile(context, context.user.id);
  return streamAttachment(`citrine-${dateIn("UTC", context.now)}.json`, generateJson(context, profile));
};
