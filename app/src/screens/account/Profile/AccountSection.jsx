import { useNavigation } from "@react-navigation/native";

import { useSignOutMutation } from "../../../api/account";
import { ListRow, Section } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

const AccountSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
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
      <ListRow
        icon="key-outline"
        title={t("account.title")}
        detail={t("account.rowHint")}
        onPress={() => navigation.navigate("Account")}
      />
      <ListRow icon="log-out-outline" title={t("profile.signOut")} chevron={false} onPress={askToSignOut} />
      <ListRow
        icon="trash-outline"
        tone="danger"
        title={t("deleteAccount.title")}
        onPress={() => navigation.navigate("DeleteAccount")}
      />
    </Section>
  );
};

export default AccountSection;
