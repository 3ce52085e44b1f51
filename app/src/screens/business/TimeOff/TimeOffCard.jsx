import { useRemoveTimeOffMutation } from "../../../api/team";
import { Avatar, IconButton, IconDisc, ListCard } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays, useToday, useWorkplace } from "../../../hooks";
import { colors, sizes } from "../../../theme";
import { wordPeriod } from "./wordPeriod";

const TimeOffCard = ({ period, member }) => {
  const { t, format } = useI18n();
  const { confirm } = useOverlays();
  const { timezone } = useWorkplace();
  const isOnline = useIsOnline();
  const [removeTimeOff] = useRemoveTimeOffMutation();
  const when = wordPeriod(format, period, { timezone, today: useToday(timezone) });

  const [remove] = useAction(async () => {
    const confirmed = await confirm({
      tone: "danger",
      icon: "trash-outline",
      title: t("timeOff.remove.title"),
      message: t("timeOff.remove.message", { when }),
      yes: t("timeOff.remove.yes"),
      no: t("timeOff.remove.no"),
    });
    if (confirmed) await removeTimeOff(period.id).unwrap();
  });

  return (
    <ListCard
      leading={
        period.staffId ? (
          <Avatar name={member?.name} url={member?.avatarUrl} />
        ) : (
          <IconDisc icon="storefront-outline" tone="warning" size={sizes.touch} />
        )
      }
      title={when}
      detail={period.staffId ? member?.name : t("timeOff.closed")}
      trailing={
        <IconButton
          icon="trash-outline"
          color={colors.muted}
          label={t("timeOff.remove.action", { when })}
          disabled={!isOnline}
          onPress={remove}
        />
      }
    />
  );
};

export default TimeOffCard;
