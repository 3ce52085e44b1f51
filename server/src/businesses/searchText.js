import { fold } from "../db/fold.js";
import { findSearchableNames, updateSearchText } from "./queries.js";

/** Call it with the business locked, after its name or services change. */
export const refreshSearchText = async (db, businessId) => {
  const names = await findSearchableNames(db, { businessId });
  await updateSearchText(db, { businessId, searchText: names.map(({ name }) => fold(name)).join("\n") });
};
