/** Replaces the spaces of a short `text`, such as a phone number or a date, with non-breaking spaces. */
export const preventLineBreaks = (text) => text.replaceAll(" ", "\u00a0");
