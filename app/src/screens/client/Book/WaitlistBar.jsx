import { useJoinWaitlistMutation, useLeaveWaitlistMutation, useWaitlistQuery } from "../../../api/waitlist";
import { Banner, Column, SaveButton, Text } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import { space } from "../../../theme";

const getSearchKey = ({ date, staffId, serviceId, extraServiceIds }) =>
  [date, staffId, serviceId, ...extraServiceIds].join();

/** Joins or leaves the waitlist for `search`: `{businessId, serviceId, extraServiceIds, staffId?, date}`. */
const WaitlistBar = ({ search }) => {
  const { t } = useI18n();
  const { haptics } = useGateways();
  const { data: waitlist, isFetching } = useWaitlistQuery();
  const [joinWaitlist] = useJoinWaitlistMutation();
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const entry = waitlist?.items.find((candidate) => getSearchKey(candidate) === getSearchKey(search));

  const [toggleEntry, isSaving] = useAction(async () => {
    await (entry ? leaveWaitlist(entry.id) : joinWaitlist(search)).unwrap();
    haptics.success();
  });

  return (
    <Column gap={space.tight}>
      {entry ? (
        <Banner tone="success" title={t("waitlist.joined")} message={t("waitlist.promise")} />
      ) : (
        <Text variant="small" centered>
          {t("waitlist.offer")}
        </Text>
      )}
      <SaveButton
        title={t(entry ? "waitlist.leave" : "waitlist.join")}
        variant={entry ? "link" : "primary"}
        icon={entry ? undefined : "notifications-outline"}
        busy={isSaving || isFetching}
        onPress={toggleEntry}
      />
    </Column>
  );
};

export default WaitlistBar;
