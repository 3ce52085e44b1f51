import { fromCents, toCents } from "@citrine/core/money";

import { Pill } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";

/** How the counted cash compares with what was expected. Nothing, if it wasn't counted. */
const DifferencePill = ({ difference }) => {
  const { t, format } = useI18n();
  const { currency } = useWorkplace();
  if (difference === null) return null;

  const cents = toCents(difference);
  const amount = format.money(fromCents(Math.abs(cents)), currency);
  if (cents < 0) return <Pill tone="danger" icon="arrow-down-circle" title={t("cash.close.short", { amount })} />;
  if (cents > 0) return <Pill tone="warning" icon="arrow-up-circle" title={t("cash.close.over", { amount })} />;
  return <Pill tone="success" icon="checkmark-circle" title={t("cash.close.exact")} />;
};

export default DifferencePill;
