import { useUnmuteBusinessMutation } from "../../../api/follows";
import { Button } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";

const UnmuteButton = ({ account: { businessId, name } }) => {
  const { t } = useI18n();
  const { toast } = useOverlays();
  const isOnline = useIsOnline();
  const [unmuteBusiness] = useUnmuteBusinessMutation();
  const [unmuteAccount, isBusy] = useAction(async () => {
    await unmuteBusiness(businessId).unwrap();
    toast(t("following.unmutedToast", { name }));
  });

  return (
    <Button
      fill
      variant="outline"
      icon="volume-high-outline"
      title={t("posts.menu.unmute")}
      busy={isBusy}
      disabled={!isOnline}
      onPress={unmuteAccount}
    />
  );
};

export default UnmuteButton;
