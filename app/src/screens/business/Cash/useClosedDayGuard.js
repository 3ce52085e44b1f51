import { useI18n } from "../../../hooks";
import { useReopen } from "./useReopen";

/** Returns `runOnOpenDay(action)`. If `day` is closed, `action` runs only after the owner agrees to reopen it. */
export const useClosedDayGuard = (day) => {
  const { t } = useI18n();
  const [askToReopen] = useReopen(day);

  return (action) =>
    day?.closed
      ? askToReopen({ title: t("cash.refused"), message: t("errors.day_closed"), onReopened: action })
      : action();
};
