export { CATEGORY_NAMES as default } from "@citrine/core/categories";
