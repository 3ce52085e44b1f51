import { BottomTabBarHeightContext } from "@react-navigation/bottom-tabs";
import { useContext } from "react";
import { useWindowDimensions } from "react-native";
import { useSafeAreaInsets } from "react-native-safe-area-context";

import { sizes } from "../theme";

export const useIsTablet = () => useWindowDimensions().width >= sizes.tabletFrom;

export const useIsInTabs = () => useContext(BottomTabBarHeightContext) !== undefined;

/** The room to leave for the home bar. A tab bar already leaves it. */
export const useBottomInset = () => {
  const { bottom } = useSafeAreaInsets();
  return useIsInTabs() ? 0 : bottom;
};
