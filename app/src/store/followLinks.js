import { pathRequested } from "./session";

const OUR_LINK = /^(?:citrine:\/\/|https?:\/\/[^/]+)\/?(.+)$/;

/** Opens the links that start the app or arrive while it runs: `citrine://path`, or the same path on the web. */
export const followLinks = ({ store, gateways: { links, crashReports } }) => {
  const follow = (url) => {
    const path = OUR_LINK.exec(url ?? "")?.[1];
    if (path) store.dispatch(pathRequested(`/${path}`));
  };
  links.initialUrl().then(follow, crashReports.record);
  return links.onUrl(follow);
};
