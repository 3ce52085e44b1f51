import * as Location from "expo-location";

const PATIENCE_MS = 12_000;
const RECENT_AND_CLOSE = { maxAge: 60_000, requiredAccuracy: 100 };

// Indoors a fix may never come, and expo-location has no time limit of its own.
const freshPosition = (ask) =>
  new Promise((resolve, reject) => {
    const timer = setTimeout(reject, PATIENCE_MS);
    Location.getCurrentPositionAsync({ accuracy: Location.Accuracy.Balanced, mayShowUserSettingsDialog: ask })
      .then(resolve, reject)
      .finally(() => clearTimeout(timer));
  });

/**
 * async locate({ask}) → {point: {lat, lng}} | {problem: "denied" | "unavailable"}
 * It prompts only when `ask` is true, and never throws or hangs.
 */
export const location = {
  async locate({ ask = false } = {}) {
    try {
      const { granted } = await (ask
        ? Location.requestForegroundPermissionsAsync()
        : Location.getForegroundPermissionsAsync());
      if (!granted) return { problem: "denied" };

      const { coords } = (await Location.getLastKnownPositionAsync(RECENT_AND_CLOSE)) ?? (await freshPosition(ask));
      return { point: { lat: coords.latitude, lng: coords.longitude } };
    } catch {
      return { problem: "unavailable" };
    }
  },
};
