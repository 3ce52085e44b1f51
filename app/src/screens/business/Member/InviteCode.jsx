import { displayInviteCode, INVITE, inviteLink } from "@citrine/core/invites";

import { useMemberQuery } from "../../../api/team";
import { Button, Card, Column, EmptyState, QrCode, Text } from "../../../components";
import { useAction, useGateways, useI18n, useWorkplace } from "../../../hooks";
import { space } from "../../../theme";

/** The code as a QR and as text, until its member joins. */
const InviteCode = ({ staffId, code }) => {
  const { t } = useI18n();
  const { sharing } = useGateways();
  const business = useWorkplace().name;
  const member = useMemberQuery(staffId).data;
  const url = inviteLink(code);
  const shown = displayInviteCode(code);
  const [share] = useAction(() => sharing.shareLink({ url, message: t("invites.message", { business, code: shown }) }));

  if (member?.userId) {
    return (
      <EmptyState icon="checkmark-circle-outline" tone="success" title={t("invites.joined", { name: member.name })} />
    );
  }
  return (
    <>
      <Text variant="muted">{t("invites.howTo")}</Text>
      <Card>
        <Column centered gap={space.hair}>
          <QrCode value={url} label={t("invites.qr")} />
          <Text selectable variant="display" centered maxFontSizeMultiplier={1.2}>
            {shown}
          </Text>
          <Text variant="small" centered>
            {t("invites.life", { days: INVITE.lifeDays })}
          </Text>
        </Column>
      </Card>
      <Button icon="share-outline" title={t("invites.send")} onPress={share} />
    </>
  );
};

export default InviteCode;
