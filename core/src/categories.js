export const CATEGORIES = [
  "hair",
  "barber",
  "nails",
  "beauty",
  "brows_lashes",
  "makeup",
  "tattoo",
  "piercing",
  "massage",
  "other",
];
