import { registerRootComponent } from "expo";

import App from "./src/App";
import { defineBackgroundTask } from "./src/gateways/backgroundTask";
import { config } from "./src/gateways/config";
import { createCrashReports } from "./src/gateways/crashReports";
import { device } from "./src/gateways/device";
import { draftPhotos } from "./src/gateways/draftPhotos";
import { files } from "./src/gateways/files";
import { haptics } from "./src/gateways/haptics";
import { images } from "./src/gateways/images";
import { links } from "./src/gateways/links";
import { location } from "./src/gateways/location";
import { createMap } from "./src/gateways/map";
import { createNetwork } from "./src/gateways/network";
import { createNotifier } from "./src/gateways/notifier";
import { createSocketPush } from "./src/gateways/push";
import { scanner } from "./src/gateways/scanner";
import { screenReader } from "./src/gateways/screenReader";
import { sharing } from "./src/gateways/sharing";
import { createSplash } from "./src/gateways/splash";
import { storage } from "./src/gateways/storage";
import { temporaryFiles } from "./src/gateways/temporaryFiles";
import { tokenStore } from "./src/gateways/tokenStore";
import { syncInBackground } from "./src/notifications/syncInBackground";

const crashReports = createCrashReports();

const gateways = {
  backgroundTask: defineBackgroundTask(() => syncInBackground(gateways), crashReports),
  config,
  crashReports,
  createPush: createSocketPush,
  device,
  draftPhotos,
  files,
  haptics,
  images,
  links,
  location,
  map: createMap(),
  network: createNetwork(config.apiUrl),
  notifier: createNotifier(),
  scanner,
  screenReader,
  sharing,
  splash: createSplash(),
  storage,
  temporaryFiles,
  tokenStore,
  WebSocket,
};

const PhoneApp = () => <App gateways={gateways} />;

registerRootComponent(PhoneApp);
