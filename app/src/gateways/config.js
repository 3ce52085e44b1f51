import Constants from "expo-constants";

/** `{apiUrl, version}`, as app.config.js set them when the app was built. */
export const config = {
  apiUrl: Constants.expoConfig.extra.apiUrl,
  version: Constants.expoConfig.version,
};
