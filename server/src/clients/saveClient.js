import { clientChange, withPhoneOf } from "@citrine/core/schemas/clients";

import { fold } from "../db/fold.js";
import { parseInput } from "../http/problem.js";
import { lockOwnClients } from "./access.js";
import { presentClient } from "./presentClient.js";
import { findCountry, insertClient, updateClient } from "./queries.js";

const withNormalPhone = async (db, businessId, fields) => {
  const { country } = await findCountry(db, { businessId });
  return parseInput(withPhoneOf(country, clientChange), fields);
};

export const addClient = async ({ db, now }, businessId, details) => {
  const client = await withNormalPhone(db, businessId, details);
  return presentClient(await insertClient(db, { ...client, foldedName: fold(client.name), businessId, now }));
};

export const changeClient = async (context, clientRecordId, changes) => {
  const [current] = await lockOwnClients(context, [clientRecordId]);
  const client = { ...current, ...(await withNormalPhone(context.db, current.businessId, changes)) };
  return presentClient(await updateClient(context.db, { ...client, foldedName: fold(client.name) }));
};
