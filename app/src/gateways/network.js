import NetInfo from "@react-native-community/netinfo";

/** onChange(handler(isConnected)) → unsubscribe. Connected means that our own server answers. */
export const createNetwork = (apiUrl) => {
  NetInfo.configure({
    reachabilityUrl: `${apiUrl}/health`,
    reachabilityTest: async (response) => response.status === 200,
    useNativeReachability: false,
  });

  return {
    // Both are null while a check is under way, which is no reason to show the offline banner.
    onChange: (handler) =>
      NetInfo.addEventListener(({ isConnected, isInternetReachable }) =>
        handler(isConnected !== false && isInternetReachable !== false),
      ),
  };
};
