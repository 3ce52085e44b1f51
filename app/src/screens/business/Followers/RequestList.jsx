import {
  useApproveFollowerMutation,
  useFollowersInfiniteQuery,
  useRemoveFollowerMutation,
} from "../../../api/followers";
import { Avatar, Button, Card, Column, EditableList, IconButton, Row, Text } from "../../../components";
import { useAction, useI18n, useIsOnline, useNow, useOverlays } from "../../../hooks";
import { space } from "../../../theme";
import { useBlocking } from "./useBlocking";

const RequestCard = ({ request, now }) => {
  const { businessId, followerId: userId, name, avatarUrl, createdAt } = request;
  const { t, format } = useI18n();
  const { toast } = useOverlays();
  const [approveFollower] = useApproveFollowerMutation();
  const [removeFollower] = useRemoveFollowerMutation();
  const [blockRequester] = useAction(useBlocking({ businessId, userId, name }).confirmBlock);

  const [approveRequest, isApproving] = useAction(async () => {
    await approveFollower({ businessId, userId }).unwrap();
    toast(t("followers.requests.approved", { name }));
  });
  const [declineRequest, isDeclining] = useAction(async () => {
    await removeFollower({ businessId, userId }).unwrap();
    toast(t("followers.requests.declined"));
  });
  const disabled = !useIsOnline() || isApproving || isDeclining;

  return (
    <Card edge role="group" aria-label={name}>
      <Row>
        <Avatar name={name} url={avatarUrl} />
        <Column fill gap={space.hair}>
          <Text variant="heading" lines={2}>
            {name}
          </Text>
          <Text variant="small">{t("followers.requests.askedAgo", { ago: format.ago(createdAt, now) })}</Text>
        </Column>
        <IconButton
          icon="ban-outline"
          label={t("followers.block.label", { name })}
          disabled={disabled}
          onPress={blockRequester}
        />
      </Row>
      <Row>
        <Button
          fill
          variant="outline"
          title={t("followers.requests.decline")}
          busy={isDeclining}
          disabled={disabled}
          onPress={declineRequest}
        />
        <Button
          fill
          title={t("followers.requests.approve")}
          busy={isApproving}
          disabled={disabled}
          onPress={approveRequest}
        />
      </Row>
    </Card>
  );
};

const RequestList = ({ businessId }) => {
  const { t } = useI18n();
  const now = useNow();
  return (
    <EditableList
      query={useFollowersInfiniteQuery({ businessId, status: "pending" })}
      keyOf={({ followerId }) => followerId}
      renderItem={(request) => <RequestCard request={request} now={now} />}
      empty={{
        icon: "checkmark-done-outline",
        tone: "success",
        title: t("followers.requests.empty"),
        message: t("followers.requests.emptyHint"),
      }}
    />
  );
};

export default RequestList;
