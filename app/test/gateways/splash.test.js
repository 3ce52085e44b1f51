import * as SplashScreen from "expo-splash-screen";

import { createSplash } from "../../src/gateways/splash";

jest.mock("expo-splash-screen");

test("the launch screen stays until the app hides it", () => {
  const splash = createSplash();
  expect(SplashScreen.preventAutoHideAsync).toHaveBeenCalled();
  expect(SplashScreen.hide).not.toHaveBeenCalled();

  splash.hide();
  expect(SplashScreen.hide).toHaveBeenCalled();
});
