import { AccessibilityInfo } from "react-native";

/**
 * isEnabled() → Promise of whether VoiceOver or TalkBack is on
 * onChange(handler(isEnabled)) → unsubscribe
 */
export const screenReader = {
  isEnabled: () => AccessibilityInfo.isScreenReaderEnabled(),
  onChange: (handler) => {
    const subscription = AccessibilityInfo.addEventListener("screenReaderChanged", handler);
    return () => subscription.remove();
  },
};
