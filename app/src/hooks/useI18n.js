import { useSelector } from "react-redux";

import { i18nFor } from "../i18n/i18n";
import { selectLocale } from "../store/session";

/** `{locale, t, format, wordError, wordFieldError, wordClient}` in the reader's language. */
export const useI18n = () => i18nFor(useSelector(selectLocale));
