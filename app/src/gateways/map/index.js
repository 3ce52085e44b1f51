import Constants from "expo-constants";
import { Platform } from "react-native";

import PhoneMap from "./PhoneMap";

/**
 * `{isAvailable, View}`. Mount View only when the map is available. Its props:
 *   center, radiusKm?     with a radius it draws that circle and fits it; without, it shows a few streets
 *   viewKm?               how far to show around the centre, if not the radius
 *   pins, selectedId?     [{id, point, icon, label}]
 *   onPressPin?(id)
 *   onPickPoint?(point)   a tap on the map, or a dragged pin
 *   onError, style
 */
export const createMap = () => ({
  // Without a key, Android's map crashes natively, past any error boundary. Apple's needs none.
  isAvailable: Platform.OS === "ios" || Constants.expoConfig.extra.hasMapsKey,
  View: PhoneMap,
});
