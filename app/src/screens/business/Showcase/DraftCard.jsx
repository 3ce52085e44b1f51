import { View } from "react-native";
import { useSelector } from "react-redux";

import { Card, Column, Photo, Pill, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { selectUploadPercent } from "../../../store/drafts";
import { space } from "../../../theme";
import DiscardDraftButton from "./DiscardDraftButton";
import DraftActions from "./DraftActions";
import { styles } from "./styles";

const UploadProgress = ({ percent }) => {
  const { t } = useI18n();
  return (
    <Column
      accessible
      role="progressbar"
      aria-label={t("showcase.draft.uploading", { percent })}
      aria-valuemin={0}
      aria-valuemax={100}
      aria-valuenow={percent}
      gap={space.tight}
    >
      <Text variant="small">{t("showcase.draft.uploading", { percent })}</Text>
      <View style={styles.progressTrack}>
        <View style={[styles.progressFill, { width: `${percent}%` }]} />
      </View>
    </Column>
  );
};

const DraftStatus = ({ hasFailed }) => {
  const { t } = useI18n();
  return hasFailed ? (
    <Pill tone="danger" icon="alert-circle" title={t("showcase.draft.failed")} />
  ) : (
    <Pill icon="bookmark" title={t("showcase.draft.saved")} />
  );
};

/** A post or story that is uploading, has failed, or was saved for later. */
const DraftCard = ({ draft }) => {
  const { id, details, photos, error } = draft;
  const { t } = useI18n();
  const percent = useSelector((state) => selectUploadPercent(state, id));
  const isUploading = percent !== undefined;
  const title =
    details.kind === "story" ? t("showcase.draft.story") : t("showcase.draft.post", { count: photos.length });

  return (
    <Card role="group" aria-label={title}>
      <Row>
        <Photo url={photos[0].uri} style={styles.draftCover} />
        <Column fill gap={space.hair}>
          <Text variant="strong">{title}</Text>
          {details.caption ? (
            <Text variant="small" lines={1}>
              {details.caption}
            </Text>
          ) : null}
          {isUploading ? <UploadProgress percent={percent} /> : <DraftStatus hasFailed={Boolean(error)} />}
        </Column>
        {isUploading ? null : <DiscardDraftButton draftId={id} />}
      </Row>
      {isUploading ? null : <DraftActions draft={draft} />}
    </Card>
  );
};

export default DraftCard;
