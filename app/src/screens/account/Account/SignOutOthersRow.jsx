import { useSignOutOthersMutation } from "../../../api/accountSettings";
import { useAction, useI18n, useOverlays } from "../../../hooks";
import RequestRow from "./RequestRow";

const SignOutOthersRow = () => {
  const { t } = useI18n();
  const { confirm, toast } = useOverlays();
  const [signOutOthers, { isLoading }] = useSignOutOthersMutation();

  const [confirmSignOut] = useAction(async () => {
    const isConfirmed = await confirm({
      icon: "shield-checkmark-outline",
      title: t("account.devices.question"),
      message: t("account.devices.message"),
      yes: t("account.devices.yes"),
      no: t("account.devices.no"),
    });
    if (!isConfirmed) return;
    const { revokedCount } = await signOutOthers().unwrap();
    toast(revokedCount > 0 ? t("account.devices.done", { count: revokedCount }) : t("account.devices.none"));
  });

  return (
    <RequestRow
      icon="shield-checkmark-outline"
      title={t("account.devices.signOut")}
      detail={t("account.devices.hint")}
      busy={isLoading}
      onPress={confirmSignOut}
    />
  );
};

export default SignOutOthersRow;
