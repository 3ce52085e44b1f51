// Who sees what, as SQL. Feed, stories, grid, direct link and image all ask this, with the values of `viewerOf`.

export const viewerOf = ({ user, now }) => ({
  viewerId: user?.id,
  workplaceIds: user?.workplaces.map(({ businessId }) => businessId) ?? [],
  now,
});

export const notReportedByViewer = (id) =>
  `${id} <> ALL (ARRAY(SELECT target_id FROM reports WHERE reporter_id = $viewerId))`;

export const excludeBlockedViewer = (businessId) =>
  `${businessId} <> ALL (ARRAY(SELECT business_id FROM blocks WHERE user_id = $viewerId))`;

/** Whether the viewer may see the work of `businesses b`. */
export const SHOWCASE_IS_OPEN = `(
  b.id = ANY($workplaceIds) OR (
    b.listed
    AND ${notReportedByViewer("b.id")}
    AND ${excludeBlockedViewer("b.id")}
    AND (NOT b.is_private OR EXISTS (
      SELECT FROM follows WHERE follower_id = $viewerId AND business_id = b.id AND status = 'active'
    ))
  )
)`;

/** Whether `posts p` shows in an open showcase. Its own team still sees one that a moderator hid. */
export const POST_IS_SHOWN = `(
  (p.expires_at IS NULL OR p.expires_at > $now)
  AND (NOT p.hidden OR p.business_id = ANY($workplaceIds))
  AND ${notReportedByViewer("p.id")}
)`;

export const POST_IS_VISIBLE = `${SHOWCASE_IS_OPEN} AND ${POST_IS_SHOWN}`;

/** Whether `follows f` brings its business's news to the follower. */
export const FOLLOW_IS_HEARD = `(
  f.status = 'active' AND NOT EXISTS (SELECT FROM mutes WHERE user_id = f.follower_id AND business_id = f.business_id)
)`;
