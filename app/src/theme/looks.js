export const STATUS_LOOKS = {
  pending: { tone: "warning", icon: "hourglass" },
  confirmed: { tone: "info", icon: "checkmark-circle" },
  completed: { tone: "success", icon: "checkmark-done" },
  no_show: { tone: "danger", icon: "close-circle" },
  cancelled: { tone: "danger", icon: "ban" },
};

export const CATEGORY_ICONS = {
  hair: "cut",
  barber: "man",
  nails: "hand-left",
  beauty: "sparkles",
  brows_lashes: "eye",
  makeup: "color-palette",
  tattoo: "brush",
  piercing: "diamond",
  massage: "leaf",
  other: "storefront",
};
