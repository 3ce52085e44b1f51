import { LANGUAGE_NAMES, LOCALES } from "@citrine/core/locales";
import { useDispatch } from "react-redux";

import { useChangeProfileMutation } from "../api/account";
import { useOverlays } from "../overlays/context";
import { guestLocaleChosen } from "../store/session";
import { useAction } from "./useAction";
import { useI18n } from "./useI18n";
import { useUser } from "./useSession";

const LANGUAGES = LOCALES.map((value) => ({ value, title: LANGUAGE_NAMES[value] }));

/** Asks for a language and switches to it: in the account, or on this device for a guest. */
export const useLanguageSwitch = () => {
  const { t, locale } = useI18n();
  const { choose } = useOverlays();
  const user = useUser();
  const dispatch = useDispatch();
  const [changeProfile] = useChangeProfileMutation();

  const [switchLanguage] = useAction(async () => {
    const chosen = await choose({ title: t("profile.language"), options: LANGUAGES, selected: locale });
    if (!chosen) return;
    if (user) await changeProfile({ locale: chosen }).unwrap();
    else dispatch(guestLocaleChosen(chosen));
  });
  return { language: LANGUAGE_NAMES[locale], switchLanguage };
};
