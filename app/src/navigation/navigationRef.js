import { createNavigationContainerRef } from "@react-navigation/native";

/** The root navigator, for code outside the component tree. */
export const navigationRef = createNavigationContainerRef();
