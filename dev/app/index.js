import "./standIns/inactiveTabs.css";

import App from "@citrine/app/src/App";
import { device } from "@citrine/app/src/gateways/device";
import { files } from "@citrine/app/src/gateways/files";
import { images } from "@citrine/app/src/gateways/images";
import { createSocketPush } from "@citrine/app/src/gateways/push";
import { navigationRef } from "@citrine/app/src/navigation/navigationRef";
import { syncInBackground } from "@citrine/app/src/notifications/syncInBackground";
import { registerRootComponent } from "expo";
import Constants from "expo-constants";

import { defineBackgroundTask } from "./standIns/backgroundTask.js";
import BrowserMap from "./standIns/BrowserMap.jsx";
import { draftPhotos } from "./standIns/draftPhotos.js";
import { links } from "./standIns/links.js";
import { location } from "./standIns/location.js";
import { network } from "./standIns/network.js";
import { notifier } from "./standIns/notifier.js";
import { scanner } from "./standIns/scanner.js";
import { screenReader } from "./standIns/screenReader.js";
import { sharing } from "./standIns/sharing.js";
import { storage, tokenStore } from "./standIns/storage.js";

const doNothing = () => {};
const formPart = async ({ uri }) => (await fetch(uri)).blob();

const gateways = {
  backgroundTask: defineBackgroundTask(() => syncInBackground(gateways)),
  config: { apiUrl: window.location.origin, version: Constants.expoConfig.version },
  crashReports: { record: (error) => console.error(error) },
  createPush: createSocketPush,
  device,
  draftPhotos,
  files: { ...files, formPart },
  haptics: { success: doNothing, warning: doNothing, tap: doNothing },
  images: { ...images, formPart },
  links,
  location,
  map: { isAvailable: true, View: BrowserMap },
  network,
  notifier,
  scanner,
  screenReader,
  sharing,
  splash: { hide: doNothing },
  storage,
  temporaryFiles: { clear: doNothing },
  tokenStore,
  WebSocket,
};

// The tours read the navigation state of one phone and restore it on another.
window.navigationRef = navigationRef;

const BrowserApp = () => <App gateways={gateways} />;

registerRootComponent(BrowserApp);
