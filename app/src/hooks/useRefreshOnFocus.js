import { useNavigation } from "@react-navigation/native";
import { useEffect } from "react";

// A refetch re-renders its screen at once, which would delay the first frame after the tap.
const REFRESH_DELAY_MS = 300;

/** Calls the memoised `refresh`, unless it is undefined, shortly after each time the screen gains focus. */
export const useRefreshOnFocus = (refresh) => {
  const navigation = useNavigation();
  useEffect(() => {
    if (!refresh) return undefined;
    let timeoutId;
    const unsubscribe = navigation.addListener("focus", () => {
      clearTimeout(timeoutId);
      timeoutId = setTimeout(refresh, REFRESH_DELAY_MS);
    });
    return () => {
      clearTimeout(timeoutId);
      unsubscribe();
    };
  }, [navigation, refresh]);
};
