import * as SplashScreen from "expo-splash-screen";

/** Holds the launch screen until hide() is called. Create it before the first render. */
export const createSplash = () => {
  SplashScreen.preventAutoHideAsync();
  return { hide: () => SplashScreen.hide() };
};
