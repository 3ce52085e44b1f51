import { CATEGORY_NAMES } from "@citrine/core/categories";
import { LOCALES } from "@citrine/core/locales";
import { createTranslator } from "@citrine/core/translator";

import admin from "./admin.js";
import business from "./business.js";
import common from "./common.js";
import contact from "./contact.js";
import deleteAccount from "./deleteAccount.js";
import privacy from "./privacy.js";
import terms from "./terms.js";

const NAMESPACES = { admin, business, categories: CATEGORY_NAMES, common, contact, deleteAccount, privacy, terms };

const collectStrings = (locale) =>
  Object.fromEntries(Object.entries(NAMESPACES).map(([namespace, strings]) => [namespace, strings[locale]]));

export const webStrings = Object.fromEntries(LOCALES.map((locale) => [locale, collectStrings(locale)]));

export const getTranslator = createTranslator(webStrings);
