import { useNavigation } from "@react-navigation/native";

import { Button, Row, Text } from "../../../components";
import { useI18n, useIsOnline } from "../../../hooks";
import { usePublishDraft } from "../NewPost/usePublishDraft";

/** Edit and publish buttons, under the reason why the draft failed or cannot be published now. */
const DraftActions = ({ draft: { id: draftId, details, error } }) => {
  const { t, wordError } = useI18n();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const startPublishing = usePublishDraft();
  // After `key_reused` an earlier version is already published, so the button adds a post rather than retrying one.
  const isRetry = error && error.code !== "key_reused";

  const getReason = () => {
    if (!isOnline) return t("showcase.draft.needsNetwork");
    if (error?.fields?.serviceId || error?.fields?.staffId) return t("showcase.draft.serviceWithdrawn");
    return error && wordError(error);
  };
  const reason = getReason();

  return (
    <>
      {reason ? <Text variant="muted">{reason}</Text> : null}
      <Row>
        <Button
          fill
          variant="outline"
          title={t("showcase.draft.edit")}
          onPress={() => navigation.navigate("NewPost", { kind: details.kind, draftId })}
        />
        <Button
          fill
          title={t(isRetry ? "common.retry" : "composer.publish")}
          disabled={!isOnline}
          onPress={() => startPublishing(draftId, details.kind)}
        />
      </Row>
    </>
  );
};

export default DraftActions;
