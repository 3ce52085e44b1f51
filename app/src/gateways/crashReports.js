import Constants from "expo-constants";

import { redactError } from "./redactError";

const startCrashlytics = () => {
  // Importing Firebase throws in a build made without its files, so it can't be a static import.
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
  const crashlytics = getCrashlytics();
  const sendError = (error) => recordError(crashlytics, redactError(error));

  // `getCrashlytics` has installed a global handler, which would report uncaught errors unredacted.
  const reportUncaughtError = ErrorUtils.getGlobalHandler();
  ErrorUtils.setGlobalHandler((error, isFatal) => reportUncaughtError(redactError(error), isFatal));

  // Crashlytics tracks rejections only in the `promise` polyfill, which React Native does not use on Hermes.
  globalThis.HermesInternal.enablePromiseRejectionTracker({
    allRejections: true,
    onUnhandled: (_id, error) => sendError(error),
  });
  return sendError;
};

// A failure to report has nowhere to be reported, and must not crash the app.
const ignoreErrors = (action) => {
  try {
    return action();
  } catch {
    return undefined;
  }
};

/** record(error) sends a non-fatal error's message and stack, and never throws. Without Firebase it does nothing. */
export const createCrashReports = () => {
  const sendError = Constants.expoConfig.extra.hasFirebase ? ignoreErrors(startCrashlytics) : undefined;
  return { record: (error) => ignoreErrors(() => sendError?.(error)) };
};
