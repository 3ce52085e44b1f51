const ICON_BY_TYPE = {
  reminder: { icon: "alarm-outline", tone: "warning" },
  booking_change: { icon: "calendar-outline", tone: "info" },
  new_post: { icon: "images-outline", tone: "info" },
  follow_request: { icon: "person-add-outline", tone: "info" },
  follow_accepted: { icon: "people-outline", tone: "success" },
  slot_freed: { icon: "flash-outline", tone: "success" },
  moderation: { icon: "shield-outline", tone: "warning" },
};

const CONFIRMED = { icon: "checkmark-circle-outline", tone: "success" };
const CANCELLED = { icon: "close-circle-outline", tone: "danger" };

// One type covers every booking change, so the outcomes that matter at a glance have their own icon.
const ICON_BY_KIND = {
  business_confirmed: CONFIRMED,
  business_cancelled: CANCELLED,
  business_series_cancelled: CANCELLED,
  business_closed: CANCELLED,
  request_lapsed: CANCELLED,
  team_requested: { icon: "hourglass-outline", tone: "warning" },
  team_cancelled: CANCELLED,
  team_series_cancelled: CANCELLED,
  team_request_lapsed: CANCELLED,
};

// The server can be newer than the installed app.
const DEFAULT_ICON = { icon: "notifications-outline", tone: "info" };

export const getNoticeIcon = ({ type, kind }) => ICON_BY_KIND[kind] ?? ICON_BY_TYPE[type] ?? DEFAULT_ICON;
