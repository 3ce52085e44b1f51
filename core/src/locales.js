export const LOCALES = ["es", "en", "fr"];
export const DEFAULT_LOCALE = "en";

/** Each language as its own speakers write it. */
export const LANGUAGE_NAMES = { es: "Español", en: "English", fr: "Français" };
