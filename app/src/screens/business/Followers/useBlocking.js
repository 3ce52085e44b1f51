import { useBlockUserMutation, useUnblockUserMutation } from "../../../api/followers";
import { useI18n, useOverlays } from "../../../hooks";

/** `{confirmBlock, confirmUnblock}`: each asks the owner, then applies the change. They reject if it is refused. */
export const useBlocking = ({ businessId, userId, name }) => {
  const { t } = useI18n();
  const { confirm, toast } = useOverlays();
  const [blockUser] = useBlockUserMutation();
  const [unblockUser] = useUnblockUserMutation();

  const confirmChange = async (changeName, sendChange, appearance) => {
    const isConfirmed = await confirm({
      ...appearance,
      title: t(`followers.${changeName}.title`, { name }),
      message: t(`followers.${changeName}.message`),
      yes: t(`followers.${changeName}.yes`),
      no: t("common.cancel"),
    });
    if (!isConfirmed) return;
    await sendChange({ businessId, userId }).unwrap();
    toast(t(`followers.${changeName}.done`, { name }));
  };

  return {
    confirmBlock: () => confirmChange("block", blockUser, { tone: "danger", icon: "ban-outline" }),
    confirmUnblock: () => confirmChange("unblock", unblockUser, { icon: "lock-open-outline" }),
  };
};
