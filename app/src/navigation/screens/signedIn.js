// The screens that open over the tabs, by route name. Their parameters are ids, never records.
export { default as EditProfile } from "../../screens/account/EditProfile";
export { default as Settings } from "../../screens/account/Profile";
export { default as Services } from "../../screens/business/Services";
export { default as ServiceForm } from "../../screens/business/ServiceForm";
export { default as SetUpBusiness } from "../../screens/business/SetUpBusiness";
export { default as OpenBusiness } from "../../screens/business/OpenBusiness";
export { default as BusinessDetails } from "../../screens/business/BusinessDetails";
