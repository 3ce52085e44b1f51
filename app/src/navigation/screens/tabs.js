// The screens of the tab bars, by route name.
export { default as Profile } from "../../screens/account/Profile";
export { default as Bookings } from "../../screens/client/Bookings";
export { default as Agenda } from "../../screens/business/Agenda";
export { default as Manage } from "../../screens/business/Manage";
export { default as Cash } from "../../screens/business/Cash";
export { default as Clients } from "../../screens/business/Clients";
export { default as Discover } from "../../screens/client/Discover";
export { default as Notifications } from "../../screens/account/Notifications";
export { default as Showcase } from "../../screens/business/Showcase";
export { default as Feed } from "../../screens/client/Feed";
