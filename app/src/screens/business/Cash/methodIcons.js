export const METHOD_ICONS = {
  cash: "cash-outline",
  card: "card-outline",
  transfer: "swap-horizontal",
  other: "ellipsis-horizontal-circle-outline",
};
