import { LEGAL_PATHS } from "@citrine/core/paths";

import { getPage } from "./page.js";
import { webStrings } from "./strings/index.js";

const getOperator = ({ OPERATOR_NAME, OPERATOR_ADDRESS, OPERATOR_EMAIL, MAIL_FROM }) => ({
  name: OPERATOR_NAME ?? "Citrine",
  address: OPERATOR_ADDRESS,
  email: OPERATOR_EMAIL ?? /[^\s<]*@[^\s>]*/.exec(MAIL_FROM)[0],
});

export const legalPages = Object.entries(LEGAL_PATHS).map(([documentName, path]) =>
  getPage(path, ({ settings, locale }) => ({
    view: "legal",
    documentName,
    sectionKeys: Object.keys(webStrings[locale][documentName].sections),
    operator: getOperator(settings),
  })),
);
