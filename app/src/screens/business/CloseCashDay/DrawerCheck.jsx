import { checkDrawer } from "@citrine/core/cash";
import { closing } from "@citrine/core/schemas/cash";
import { useWatch } from "react-hook-form";

import { ListRow, Section, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import DifferencePill from "../Cash/DifferencePill";

/** The expected cash and the difference, as the figures are typed. Nothing while one of them can't be read. */
const DrawerCheck = ({ form, day: { totals, currency } }) => {
  const { t, format } = useI18n();
  const { data: drawer } = closing.safeParse(useWatch({ control: form.control }));
  if (!drawer) return null;

  const { expectedCash, difference } = checkDrawer({ totals, ...drawer });
  return (
    <Section>
      <ListRow
        aria-live="polite"
        title={t("cash.close.expected")}
        detail={t("cash.close.expectedHint", { amount: format.money(totals.byMethod.cash, currency) })}
        trailing={<Text variant="money">{format.money(expectedCash, currency)}</Text>}
      />
      {difference ? (
        <ListRow
          aria-live="polite"
          title={t("cash.close.difference")}
          trailing={<DifferencePill difference={difference} />}
        />
      ) : null}
    </Section>
  );
};

export default DrawerCheck;
