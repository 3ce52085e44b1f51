import { getPosterPath } from "@citrine/core/paths";

import { useBusinessQuery } from "../../../api/businesses";
import { Banner, Button, Card, Column, ListRow, QrCode, Screen, Section, Text } from "../../../components";
import { useBusinessLink, useI18n, useIsOnline, useOpenWebPage, useShareDownload, useWorkplace } from "../../../hooks";
import { space } from "../../../theme";

const ShareBusiness = () => {
  const { t } = useI18n();
  const { businessId, name } = useWorkplace();
  const isOnline = useIsOnline();
  const isPrivate = useBusinessQuery(businessId).data?.isPrivate;
  const { url, shareLink } = useBusinessLink({ businessId, name });
  const [shareDownload, isDownloading] = useShareDownload();
  const openWebPage = useOpenWebPage();

  return (
    <Screen
      title={t("share.title")}
      narrow
      footer={<Button icon="share-outline" title={t("share.link")} onPress={shareLink} />}
    >
      <Card>
        <Column centered gap={space.hair}>
          <Text variant="title" centered>
            {name}
          </Text>
          <QrCode value={url} label={t("share.qrCode", { name })} size={240} />
          <Text selectable variant="small" centered>
            {url}
          </Text>
        </Column>
      </Card>
      <Banner message={t(isPrivate ? "share.privateNote" : "share.publicNote")} />
      <Section>
        <ListRow
          role="link"
          icon="print-outline"
          title={t("share.poster")}
          detail={t("share.posterHint")}
          disabled={!isOnline}
          onPress={() => openWebPage(getPosterPath(businessId))}
        />
        <ListRow
          icon="image-outline"
          title={t("share.image")}
          detail={t("share.imageHint")}
          disabled={!isOnline || isDownloading}
          onPress={() => shareDownload({ path: `/businesses/${businessId}/qr.png`, name: "citrine-qr.png" })}
        />
      </Section>
    </Screen>
  );
};

export default ShareBusiness;
