import { POST_IS_VISIBLE } from "../showcase/visibility.js";

// Everything that can refer to `media m`, and when that lets the viewer see it. Each column named here needs a
// `release_media` trigger.
const USES = [
  { rows: "users WHERE avatar_id = m.id", visible: "$viewerId IS NOT NULL" },
  { rows: "businesses WHERE picture_id = m.id", visible: "listed" },
  {
    rows: `post_photos JOIN posts p ON p.id = post_id JOIN businesses b ON b.id = p.business_id WHERE media_id = m.id`,
    visible: POST_IS_VISIBLE,
  },
  {
    rows: "appointments WHERE look_media_id = m.id",
    visible: "(client_id = $viewerId OR business_id = ANY($workplaceIds))",
  },
  // Served only by the moderation console.
  { rows: "report_photos WHERE media_id = m.id", visible: "false" },
];

const inAnyUse = (conditionOf) =>
  `(${USES.map((use) => `EXISTS (SELECT FROM ${use.rows} AND ${conditionOf(use)})`).join(" OR ")})`;

export const MEDIA_IS_USED = inAnyUse(() => "true");
export const MEDIA_IS_ON_SHOW = inAnyUse(({ visible }) => visible);
