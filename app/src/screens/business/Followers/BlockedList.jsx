import { useBlockedUsersInfiniteQuery } from "../../../api/followers";
import { Avatar, Button, EditableList, ListCard } from "../../../components";
import { useAction, useI18n, useIsOnline } from "../../../hooks";
import { useBlocking } from "./useBlocking";

const BlockedCard = ({ businessId, user: { userId, name, avatarUrl } }) => {
  const { t } = useI18n();
  const isOnline = useIsOnline();
  const [unblockUser] = useAction(useBlocking({ businessId, userId, name }).confirmUnblock);
  return (
    <ListCard
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      trailing={
        <Button
          variant="link"
          title={t("followers.unblock.action")}
          label={t("followers.unblock.label", { name })}
          disabled={!isOnline}
          onPress={unblockUser}
        />
      }
    />
  );
};

const BlockedList = ({ businessId }) => {
  const { t } = useI18n();
  return (
    <EditableList
      query={useBlockedUsersInfiniteQuery(businessId)}
      keyOf={({ userId }) => userId}
      renderItem={(user) => <BlockedCard businessId={businessId} user={user} />}
      empty={{ icon: "ban-outline", title: t("followers.blocked.empty"), message: t("followers.blocked.emptyHint") }}
    />
  );
};

export default BlockedList;
