import { pageParameters } from "./handset.js";
import { onWindow } from "./onWindow.js";

window.openedLinks = [];

const open = async (url) => {
  window.openedLinks.push(url);
  // Only the server's own pages open: a browser has no dialler, and tests must not reach external hosts.
  return url.startsWith(window.location.origin) && Boolean(window.open(url));
};

/** A link arrives as `?link=` or as a "link" event on the window. Those opened are kept in `window.openedLinks`. */
export const links = {
  initialUrl: async () => pageParameters.get("link"),
  onUrl: (handler) => onWindow(["link"], ({ detail }) => handler(detail)),
  open,
  openSettings: () => open("app-settings:"),
};
