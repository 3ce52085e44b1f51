import { DefaultTheme, NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { useEffect } from "react";
import { useSelector } from "react-redux";

import { useMeQuery } from "../api/account";
import { useGateways, useUser, useWorkplace } from "../hooks";
import OverlayHost from "../overlays/OverlayHost";
import { selectIsRestored } from "../store/session";
import { colors } from "../theme";
import Home from "./Home";
import { navigationRef } from "./navigationRef";
import * as guestScreens from "./screens/guest";
import * as onboardingScreens from "./screens/onboarding";
import * as signedInScreens from "./screens/signedIn";

const Stack = createNativeStackNavigator();

const THEME = { ...DefaultTheme, colors: { ...DefaultTheme.colors, primary: colors.primary, background: colors.page } };

const STAGES = {
  guest: { first: "Welcome", screens: guestScreens },
  onboarding: { first: "Onboarding", screens: onboardingScreens },
  signedIn: { first: "Home", screens: { Home, ...signedInScreens } },
};

const stageOf = (user) => {
  if (!user) return "guest";
  return user.displayName ? "signedIn" : "onboarding";
};

const Navigation = () => {
  const { splash } = useGateways();
  const isRestored = useSelector(selectIsRestored);
  const user = useUser();
  const workplace = useWorkplace();
  useMeQuery(undefined, { skip: !user });

  useEffect(() => {
    if (isRestored) splash.hide();
  }, [isRestored, splash]);

  if (!isRestored) return null;
  const stage = stageOf(user);
  const { first, screens } = STAGES[stage];

  return (
    // Each stage and side starts afresh, so no screen or dialog outlives the user or workplace that it relies on.
    <NavigationContainer
      ref={navigationRef}
      key={`${stage} ${workplace?.businessId}`}
      theme={THEME}
      documentTitle={{ enabled: false }}
    >
      <OverlayHost>
        <Stack.Navigator initialRouteName={first} screenOptions={{ headerShown: false }}>
          {Object.entries(screens).map(([name, component]) => (
            <Stack.Screen key={name} name={name} component={component} />
          ))}
        </Stack.Navigator>
      </OverlayHost>
    </NavigationContainer>
  );
};

export default Navigation;
