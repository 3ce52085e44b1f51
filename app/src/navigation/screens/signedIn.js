// The screens that open over the tabs, by route name. Their parameters are ids, never records.
export { default as EditProfile } from "../../screens/account/EditProfile";
export { default as Settings } from "../../screens/account/Profile";
