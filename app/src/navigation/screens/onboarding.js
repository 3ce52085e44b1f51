// The screens of someone who has signed in but has no name yet, by route name.
export { default as Onboarding } from "../../screens/guest/Onboarding";
