import { useSignOutMutation } from "../../../api/account";
import { ListRow, Section } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

const AccountSection = () => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const [signOut] = useSignOutMutation();

  const askToSignOut = async () => {
    const agreed = await confirm({
      icon: "log-out-outline",
      title: t("profile.signOutTitle"),
      message: t("profile.signOutMessage"),
      yes: t("profile.signOut"),
      no: t("profile.stay"),
    });
    if (agreed) signOut();
  };

  return (
    <Section title={t("profile.account")}>
      <ListRow icon="log-out-outline" title={t("profile.signOut")} onPress={askToSignOut} />
    </Section>
  );
};

export default AccountSection;
