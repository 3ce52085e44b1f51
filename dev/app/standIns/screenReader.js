import { handset } from "./handset.js";

/** A browser cannot detect a screen reader, so react-native-web always reports one as enabled. */
export const screenReader = { isEnabled: async () => handset().screenReaderEnabled, onChange: () => () => {} };
