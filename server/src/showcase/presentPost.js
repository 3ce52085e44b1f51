import { mediaUrl } from "../media/urls.js";

/** What can be booked today of the work that a post names. */
const lookOf = ({ serviceId, serviceName, durationMin, price, currency, staffId, staffName }) =>
  serviceName && { serviceId, serviceName, durationMin, price, currency, staffId: staffName && staffId, staffName };

export const presentPost = (context, row) => ({
  id: row.id,
  authorBusinessId: row.businessId,
  author: { name: row.businessName, pictureUrl: mediaUrl(context, row.pictureId), muted: row.isAuthorMuted },
  kind: row.kind,
  mediaUrls: row.mediaIds.map((mediaId) => mediaUrl(context, mediaId)),
  aspectRatio: row.aspectRatio,
  caption: row.caption,
  serviceId: row.serviceId,
  staffId: row.staffId,
  look: lookOf(row),
  createdAt: row.createdAt,
  expiresAt: row.expiresAt,
  seen: row.seen === true,
  hidden: row.hidden,
});
