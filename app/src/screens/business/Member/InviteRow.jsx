import { useInviteMutation } from "../../../api/team";
import { ListRow } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays, useWorkplace } from "../../../hooks";
import InviteCode from "./InviteCode";

const InviteRow = ({ member: { id, name, invitedUntil } }) => {
  const { t, format } = useI18n();
  const { confirm, sheet } = useOverlays();
  const { timezone } = useWorkplace();
  const isOnline = useIsOnline();
  const [createInvite] = useInviteMutation();

  const mayReplace = () =>
    confirm({
      icon: "qr-code-outline",
      title: t("invites.replace.title"),
      message: t("invites.replace.message"),
      yes: t("invites.replace.yes"),
      no: t("invites.replace.no"),
    });

  const [invite] = useAction(async () => {
    if (invitedUntil && !(await mayReplace())) return;
    const { code } = await createInvite(id).unwrap();
    await sheet(t("invites.inviteName", { name }), () => <InviteCode staffId={id} code={code} />);
  });

  return (
    <ListRow
      icon="qr-code-outline"
      title={t(invitedUntil ? "invites.inviteAgain" : "invites.invite")}
      detail={
        invitedUntil
          ? t("invites.validUntil", {
              day: format.day(invitedUntil, timezone),
              time: format.time(invitedUntil, timezone),
            })
          : t("invites.inviteHint")
      }
      disabled={!isOnline}
      onPress={invite}
    />
  );
};

export default InviteRow;
