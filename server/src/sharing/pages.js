import { getPosterPath, paths } from "@citrine/core/paths";

import { found, parseId } from "../http/problem.js";
import { getPage } from "../web/page.js";
import { buildAndroidAssociation, buildAppleAssociation, listAppStores } from "./appLinks.js";
import { renderQrCodeDataUrl } from "./businessLink.js";
import { readPublicBusiness, readPublicProfile } from "./readPublicProfile.js";

const serveAssociation =
  (buildAssociation) =>
  ({ settings }, _request, response) => {
    response.json(found(buildAssociation(settings)));
  };

export const sharingPages = [
  getPage(paths.business(":businessId"), async (context, { params }) => ({
    view: "business",
    stores: listAppStores(context.settings),
    ...(await readPublicProfile(context, parseId(params.businessId))),
  })),
  getPage(getPosterPath(":businessId"), async (context, { params }) => {
    const business = await readPublicBusiness(context, parseId(params.businessId));
    return { view: "poster", business, qrCodeUrl: await renderQrCodeDataUrl(context, business.id) };
  }),
  getPage("/.well-known/apple-app-site-association", serveAssociation(buildAppleAssociation)),
  getPage("/.well-known/assetlinks.json", serveAssociation(buildAndroidAssociation)),
];
