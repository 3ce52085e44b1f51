import { join } from "node:path";

import { formatsFor, getInitials } from "@citrine/core/format";
import { LANGUAGE_NAMES } from "@citrine/core/locales";
import { LEGAL_PATHS, paths } from "@citrine/core/paths";
import { Eta } from "eta";

import { getTranslator } from "./strings/index.js";

const templates = new Eta({ views: join(import.meta.dirname, "views"), cache: true });

const listLanguageLinks = ({ query }) =>
  Object.entries(LANGUAGE_NAMES).map(([lang, name]) => ({
    lang,
    name,
    href: `?${new URLSearchParams({ ...query, lang })}`,
  }));

/** Sends the template `view` as HTML. Eta's `<%= %>` escapes every value. */
export const renderPage = (request, response, { view, status = 200, ...data }) => {
  const { locale } = response.locals;
  const t = getTranslator(locale);
  const format = formatsFor(locale);
  const shared = {
    locale,
    t,
    format,
    getInitials,
    paths,
    legalPaths: LEGAL_PATHS,
    languages: listLanguageLinks(request),
  };
  response.status(status).send(templates.render(view, { ...shared, ...data }));
};
