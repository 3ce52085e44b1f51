import { useEffect, useState } from "react";
import { AppState } from "react-native";

/** False while the app is in the background or interrupted. The caller must mount in the foreground. */
export const useIsAppActive = () => {
  const [isActive, setIsActive] = useState(true);
  useEffect(() => {
    const subscription = AppState.addEventListener("change", (state) => setIsActive(state === "active"));
    return () => subscription.remove();
  }, []);
  return isActive;
};
