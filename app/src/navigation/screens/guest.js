// The screens of someone who is signed out, by route name.
export { default as EnterCode } from "../../screens/guest/EnterCode";
export { default as Welcome } from "../../screens/guest/Welcome";
