import { NavigationContainer } from "@react-navigation/native";
import { createNativeStackNavigator } from "@react-navigation/native-stack";
import { act, renderAsync } from "@testing-library/react-native";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { Provider } from "react-redux";

import { GatewaysContext } from "../../src/gateways/context";
import OverlayHost from "../../src/overlays/OverlayHost";
import { createStore } from "../../src/store/createStore";
import { sessionRestored } from "../../src/store/session";
import { fakeGateways } from "./fakeGateways";
import { fakeServer } from "./fakeServer";

const Stack = createNativeStackNavigator();

// RTK Query notifies React on the next animation frame.
const FRAME_MS = 20;

/**
 * Renders one screen without the tabs, the background work or a crash boundary, and resolves once it sends no further
 * request. Returns the `unansweredRequests`, for which `answers` has no entry.
 */
export const renderRoute = async ({ component, params, user, now, answers }) => {
  jest.useFakeTimers({ now });
  const requests = fakeServer(answers);
  const gateways = fakeGateways(user);
  const { store } = createStore(gateways);
  store.dispatch(sessionRestored({ user }));

  await renderAsync(
    <GestureHandlerRootView>
      <GatewaysContext value={gateways}>
        <Provider store={store}>
          <NavigationContainer>
            <OverlayHost>
              <Stack.Navigator screenOptions={{ headerShown: false }}>
                <Stack.Screen name="Route" component={component} initialParams={params} />
              </Stack.Navigator>
            </OverlayHost>
          </NavigationContainer>
        </Provider>
      </GatewaysContext>
    </GestureHandlerRootView>,
  );

  let requestCount;
  do {
    requestCount = requests.mock.calls.length;
    await act(() => jest.advanceTimersByTimeAsync(FRAME_MS));
  } while (requests.mock.calls.length > requestCount);

  const sentRequests = requests.mock.calls.map(([{ method, url }]) => `${method.toUpperCase()} ${url}`);
  return { unansweredRequests: sentRequests.filter((request) => !(request in answers)) };
};
