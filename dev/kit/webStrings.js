// The strings of the server's web pages, with which journeys find controls in any language.
export { getTranslator } from "@citrine/server/web/strings/index";
