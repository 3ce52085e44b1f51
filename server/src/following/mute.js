import { requireKnownBusiness } from "../businesses/readBusiness.js";
import { deleteMute, insertMute } from "./queries.js";

export const mute = async (context, businessId) => {
  await requireKnownBusiness(context, businessId);
  await insertMute(context.db, { userId: context.user.id, businessId });
};

export const unmute = async ({ db, user }, businessId) => {
  await deleteMute(db, { userId: user.id, businessId });
};
