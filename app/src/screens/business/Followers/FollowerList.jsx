import { useFollowersInfiniteQuery, useRemoveFollowerMutation } from "../../../api/followers";
import { Avatar, EditableList, IconButton, ListCard } from "../../../components";
import { useAction, useI18n, useIsOnline, useNow, useOverlays } from "../../../hooks";
import { useBlocking } from "./useBlocking";

const FollowerCard = ({ follow, now }) => {
  const { businessId, followerId: userId, name, avatarUrl, createdAt } = follow;
  const { t, format } = useI18n();
  const { choose, confirm, toast } = useOverlays();
  const isOnline = useIsOnline();
  const [removeFollower] = useRemoveFollowerMutation();
  const { confirmBlock } = useBlocking({ businessId, userId, name });

  const confirmRemoval = async () => {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "person-remove-outline",
      title: t("followers.remove.title", { name }),
      message: t("followers.remove.message"),
      yes: t("followers.remove.yes"),
      no: t("common.cancel"),
    });
    if (!isConfirmed) return;
    await removeFollower({ businessId, userId }).unwrap();
    toast(t("followers.remove.done", { name }));
  };

  const [openMenu] = useAction(async () => {
    const options = [
      { value: "remove", icon: "person-remove-outline", title: t("followers.remove.action") },
      { value: "block", icon: "ban-outline", tone: "danger", title: t("followers.block.action") },
    ];
    const choice = await choose({ title: name, options });
    if (choice === "remove") await confirmRemoval();
    if (choice === "block") await confirmBlock();
  });

  return (
    <ListCard
      leading={<Avatar name={name} url={avatarUrl} />}
      title={name}
      detail={t("followers.followedAgo", { ago: format.ago(createdAt, now) })}
      trailing={
        <IconButton
          icon="ellipsis-horizontal"
          label={t("followers.options", { name })}
          disabled={!isOnline}
          onPress={openMenu}
        />
      }
    />
  );
};

const FollowerList = ({ businessId }) => {
  const { t } = useI18n();
  const now = useNow();
  return (
    <EditableList
      query={useFollowersInfiniteQuery({ businessId, status: "active" })}
      keyOf={({ followerId }) => followerId}
      renderItem={(follow) => <FollowerCard follow={follow} now={now} />}
      empty={{ icon: "people-outline", title: t("followers.empty"), message: t("followers.emptyHint") }}
    />
  );
};

export default FollowerList;
