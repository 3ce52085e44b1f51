// The screens of someone who has signed in but has no name yet, by route name.
export { default as DeleteAccount } from "../../screens/account/DeleteAccount";
export { default as Onboarding } from "../../screens/guest/Onboarding";
