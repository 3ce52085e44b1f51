import Constants from "expo-constants";

// What an error's message may quote: e-mail addresses, query strings, tokens, and phone numbers, codes or coordinates.
const PERSONAL = /\S+@\S+|\?\S+|Bearer \S+|\+?\d[\d .-]{4,}\d/g;

const withoutPersonalData = (error) => {
  // Anything else that is thrown could be a whole record.
  if (!(error instanceof Error)) return new Error(`A value of type ${typeof error} was thrown.`);

  const message = error.message.replace(PERSONAL, "[removed]");
  return Object.assign(new Error(message), { stack: error.stack?.replace(error.message, () => message) });
};

const startCrashlytics = () => {
  // Importing Firebase throws in a build made without its files, so it can't be a static import.
  const { getCrashlytics, recordError } = require("@react-native-firebase/crashlytics");
  // From here on, Crashlytics also reports uncaught errors and unhandled rejections.
  const crashlytics = getCrashlytics();
  return (error) => recordError(crashlytics, withoutPersonalData(error));
};

// A failure to report has nowhere to be reported, and must not take the app down.
const quietly = (action) => {
  try {
    return action();
  } catch {
    return undefined;
  }
};

/** record(error) sends a non-fatal error's message and stack, and never throws. Without Firebase it does nothing. */
export const createCrashReports = () => {
  const send = Constants.expoConfig.extra.hasFirebase ? quietly(startCrashlytics) : undefined;
  return { record: (error) => quietly(() => send?.(error)) };
};
