import { keysOfPhone } from "../phoneKeys.js";

export const pageParameters = new URLSearchParams(window.location.search);

export const keys = keysOfPhone(pageParameters.get("phone") ?? undefined);

const USUAL = {
  /** A point, "denied" or "unavailable". */
  position: { lat: 40.4168, lng: -3.7038 },
  mapFails: false,
  cameraAllowed: true,
  screenReaderEnabled: false,
  notificationsDenied: false,
  /** When true, the permission is undecided until the app prompts; `notificationsDenied` is then the answer. */
  notificationsNeedPrompt: false,
  /** When true, notifications are delivered without a banner or a sound. */
  doNotDisturb: false,
};

/** The state of the pretend hardware, which the dev panel and the journeys set. */
export const handset = () => ({ ...USUAL, ...JSON.parse(localStorage.getItem(keys.handset)) });
