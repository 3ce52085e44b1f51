import { businessChange } from "@citrine/core/schemas/businesses";

import { approveEveryone } from "../following/approve.js";
import { found, parseInput, Problem } from "../http/problem.js";
import { pictureIdAfter } from "../media/urls.js";
import { changeSchedule } from "../team/changeSchedule.js";
import { lockWholeTeam } from "../team/queries.js";
import { checkCurrencyChange } from "./currency.js";
import { locateBusiness } from "./locateBusiness.js";
import { lockBusiness, updateBusiness } from "./queries.js";
import { readBusiness } from "./readBusiness.js";
import { refreshSearchText } from "./searchText.js";

/** A new time zone moves everyone's hours under bookings that stay put, so it counts as a change of schedule. */
const save = async (context, business, before) => {
  const { db } = context;
  const businessId = business.id;
  const write = async () => {
    await updateBusiness(db, business);
    if (business.name !== before.name) await refreshSearchText(db, businessId);
    if (before.isPrivate && !business.isPrivate) await approveEveryone(context, businessId);
    return readBusiness(context, businessId);
  };
  if (business.timezone === before.timezone) return write();

  await lockWholeTeam(db, { businessId });
  return changeSchedule(context, { businessId }, write);
};

export const changeBusiness = async (context, businessId, input) => {
  const { db } = context;
  const current = found(await lockBusiness(db, { businessId }));
  // Checked here because a phone number is read as one of the business's own country.
  const { pictureUrl, ...changes } = parseInput(businessChange(current.country), input);
  const wanted = { ...current, ...changes };
  if (current.hideAddress && wanted.hideAddress && !wanted.approveBookings) throw new Problem("home_needs_approval");
  if (wanted.currency !== current.currency) await checkCurrencyChange(db, businessId, wanted.currency);

  const pictureId = await pictureIdAfter(context, current.pictureId, { pictureUrl });
  return save(context, await locateBusiness(db, { ...wanted, pictureId }, current), current);
};
