import { StatusBar } from "expo-status-bar";
import { useEffect, useState } from "react";
import { GestureHandlerRootView } from "react-native-gesture-handler";
import { SafeAreaProvider } from "react-native-safe-area-context";
import { Provider } from "react-redux";

import { CrashBoundary } from "./components";
import { GatewaysContext } from "./gateways/context";
import Navigation from "./navigation/Navigation";
import { createStore } from "./store/createStore";

const App = ({ gateways }) => {
  const [{ store, start }] = useState(() => createStore(gateways));
  useEffect(() => start(), [start]);

  return (
    <GestureHandlerRootView>
      <GatewaysContext value={gateways}>
        <Provider store={store}>
          <SafeAreaProvider>
            <StatusBar style="light" />
            <CrashBoundary>
              <Navigation />
            </CrashBoundary>
          </SafeAreaProvider>
        </Provider>
      </GatewaysContext>
    </GestureHandlerRootView>
  );
};

export default App;
