import { one } from "../db/statement.js";

export const findConventions = one(`
  SELECT u.locale, b.country, b.timezone, b.currency
  FROM businesses b JOIN users u ON u.id = b.owner_id WHERE b.id = $businessId`);
