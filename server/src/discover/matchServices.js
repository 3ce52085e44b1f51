import { fold } from "../db/fold.js";
import { findMenus } from "./queries.js";

/** The service with the most of the words, and then the plainest name: "Cut" before "Cut and colour". */
const bestMatch = (words, businessName, services) => {
  // "Casa de Ana" is a search for that business, and not for its "Corte de pelo".
  const asksForService = (found) => found.length === words.length || found.some((word) => !businessName.includes(word));
  const [best] = services
    .map((service) => ({ service, name: fold(service.name) }))
    .map((entry) => ({ ...entry, found: words.filter((word) => entry.name.includes(word)) }))
    .filter(({ found }) => asksForService(found))
    .sort((first, second) => second.found.length - first.found.length || first.name.length - second.name.length);
  return best?.service;
};

/** Gives each business the `matchedService` that the words ask for, if they ask for one. */
export const withMatchedServices = async (db, businesses, words) => {
  if (words.length === 0) return businesses;
  const menus = await findMenus(db, { businessIds: businesses.map(({ id }) => id) });
  return businesses.map((business, index) => {
    const match = (services) => bestMatch(words, fold(business.name), services);
    const services = menus[index].services ?? [];
    return { ...business, matchedService: match(services.filter(({ isOffered }) => isOffered)) ?? match(services) };
  });
};
