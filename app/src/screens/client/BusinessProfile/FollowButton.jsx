import { useFollowBusinessMutation, useUnfollowBusinessMutation } from "../../../api/follows";
import { Button } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";

const ICONS_BY_STATUS = { none: "add", pending: "hourglass-outline", active: "checkmark" };

/** Follows a business or, after a confirmation, unfollows it or withdraws the request. */
const FollowButton = ({ businessId, name, isPrivate, followStatus }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const isOnline = useIsOnline();
  const [followBusiness, followRequest] = useFollowBusinessMutation();
  const [unfollowBusiness, unfollowRequest] = useUnfollowBusinessMutation();
  const status = followStatus ?? "none";

  const confirmUnfollow = () =>
    confirm({
      icon: "person-remove-outline",
      title: t(`following.unfollow.${status}.title`, { name }),
      message: t(isPrivate ? "following.unfollow.privateHint" : "following.unfollow.publicHint"),
      yes: t(`following.unfollow.${status}.yes`),
      no: t(`following.unfollow.${status}.no`),
    });

  const [toggleFollow] = useAction(async () => {
    if (status === "none") await followBusiness(businessId).unwrap();
    else if (await confirmUnfollow()) await unfollowBusiness({ businessId, isPrivate }).unwrap();
  });

  return (
    <Button
      fill
      variant="outline"
      icon={ICONS_BY_STATUS[status]}
      title={t(`following.status.${status}`)}
      busy={followRequest.isLoading || unfollowRequest.isLoading}
      disabled={!isOnline}
      onPress={toggleFollow}
    />
  );
};

export default FollowButton;
