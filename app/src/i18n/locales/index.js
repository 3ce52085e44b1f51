export { default as bookings } from "./bookings";
export { default as categories } from "./categories";
export { default as common } from "./common";
export { default as errors } from "./errors";
export { default as fieldErrors } from "./fieldErrors";
export { default as profile } from "./profile";
export { default as tabs } from "./tabs";
export { default as hours } from "./hours";
