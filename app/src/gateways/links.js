import * as Linking from "expo-linking";

/**
 * async initialUrl() → the link that opened the app | null
 * onUrl(handler(url)) → unsubscribe
 * async open(url) → whether it opened; a tablet may have nothing for tel:
 * async openSettings() shows this app's page in the system settings
 */
export const links = {
  initialUrl: () => Linking.getInitialURL(),
  onUrl(handler) {
    const subscription = Linking.addEventListener("url", ({ url }) => handler(url));
    return () => subscription.remove();
  },
  open: (url) =>
    Linking.openURL(url).then(
      () => true,
      () => false,
    ),
  openSettings: () => Linking.openSettings(),
};
