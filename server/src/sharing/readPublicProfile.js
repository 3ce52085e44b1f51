import { addressLine } from "@citrine/core/address";
import { paths } from "@citrine/core/paths";

import { readBusiness } from "../businesses/readBusiness.js";
import { listServices } from "../services/listServices.js";
import { listShowcase } from "../showcase/readPosts.js";
import { getBusinessUrl } from "./businessLink.js";

const POST_COUNT = 12;

// A page's context has no user, so the API's own visibility rules leave out everything private.

export const readPublicBusiness = async (context, businessId) => {
  const business = await readBusiness(context, businessId);
  return {
    ...business,
    addressLine: addressLine(business),
    url: getBusinessUrl(context, businessId),
    appUrl: `citrine:/${paths.business(businessId)}`,
  };
};

export const readPublicProfile = async (context, businessId) => {
  const [business, services, posts] = await Promise.all([
    readPublicBusiness(context, businessId),
    listServices(context, businessId),
    listShowcase(context, businessId, { kind: "post", limit: POST_COUNT }),
  ]);
  return { business, services: services.items, posts: posts.items };
};
