import { useReopenCashDayMutation } from "../../../api/cash";
import { useAction, useI18n, useOverlays } from "../../../hooks";

/** `[ask, busy]`. `ask({title?, message?, onReopened?})` offers to reopen `day`. */
export const useReopen = (day) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const [reopen] = useReopenCashDayMutation();

  return useAction(async ({ onReopened, ...question } = {}) => {
    const agreed = await confirm({
      tone: "warning",
      icon: "lock-closed-outline",
      title: t("cash.reopen.title"),
      message: t("cash.reopen.message"),
      yes: t("cash.reopen.yes"),
      no: t("cash.reopen.no"),
      ...question,
    });
    if (!agreed) return;
    await reopen({ businessId: day.businessId, dayKey: day.dayKey }).unwrap();
    onReopened?.();
  });
};
