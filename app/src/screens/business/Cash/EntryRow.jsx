import { visitName } from "@citrine/core/appointments";

import { ListRow, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { colors, tones } from "../../../theme";
import { joinDetails } from "../../../utils/joinDetails";
import { styles } from "./styles";
import { useTimeOnDay } from "./useTimeOnDay";

const LOOKS = { income: { sign: "+", color: colors.money }, expense: { sign: "−", color: colors.danger } };

const EntryRow = ({ entry, onPress }) => {
  const { t, format, wordClient } = useI18n();
  const { currency } = useWorkplace();
  const timeOf = useTimeOnDay(entry.dayKey);
  const { type, description, visit, voidedAt } = entry;
  const { sign, color } = LOOKS[type];

  return (
    <ListRow
      title={visit ? joinDetails(visitName(visit.lines), wordClient(visit)) : description || t(`cash.types.${type}`)}
      detail={joinDetails(timeOf(entry.createdAt), t(`cash.methods.${entry.method}`), visit && description)}
      trailing={
        <Text variant="money" color={voidedAt ? colors.muted : color} style={voidedAt && styles.struck}>
          {sign + format.money(entry.amount, currency)}
        </Text>
      }
      chevron={false}
      onPress={onPress}
    >
      {voidedAt ? (
        <Text variant="label" color={tones.danger.ink}>
          {t("cash.void.because", { reason: entry.voidReason })}
        </Text>
      ) : null}
    </ListRow>
  );
};

export default EntryRow;
