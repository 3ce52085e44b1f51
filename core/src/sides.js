/** A side of the app is identified by CLIENT_SIDE, or by the id of a business where the user works. */
export const CLIENT_SIDE = "client";

/** Returns the id of the side that lists a notice. A work notice from a former workplace falls back to CLIENT_SIDE. */
export const getNoticeSideId = ({ side, businessId }, workplaces) =>
  side === "work" && workplaces.some((workplace) => workplace.businessId === businessId) ? businessId : CLIENT_SIDE;
