// The screens that open over the tabs, by route name. Their parameters are ids, never records.
export { default as EditProfile } from "../../screens/account/EditProfile";
export { default as Settings } from "../../screens/account/Profile";
export { default as Services } from "../../screens/business/Services";
export { default as ServiceForm } from "../../screens/business/ServiceForm";
export { default as SetUpBusiness } from "../../screens/business/SetUpBusiness";
export { default as OpenBusiness } from "../../screens/business/OpenBusiness";
export { default as BusinessDetails } from "../../screens/business/BusinessDetails";
export { default as AwaitingPayment } from "../../screens/business/AwaitingPayment";
export { default as CashDay } from "../../screens/business/CashDay";
export { default as CashEntry } from "../../screens/business/CashEntry";
export { default as CloseCashDay } from "../../screens/business/CloseCashDay";
export { default as PastCashDays } from "../../screens/business/PastCashDays";
export { default as Appointment } from "../../screens/business/Appointment";
export { default as MoveAppointment } from "../../screens/business/MoveAppointment";
export { default as Requests } from "../../screens/business/Requests";
