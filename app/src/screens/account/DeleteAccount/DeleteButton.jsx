import { useDeleteAccountMutation } from "../../../api/accountSettings";
import { SaveButton } from "../../../components";
import { useAction, useI18n, useOverlays } from "../../../hooks";

const DeleteButton = ({ workplaces }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const [deleteAccount, { isLoading }] = useDeleteAccountMutation();
  const businessNames = workplaces.filter(({ isOwner }) => isOwner).map(({ name }) => name);

  const [confirmDeletion] = useAction(async () => {
    const isConfirmed = await confirm({
      tone: "danger",
      icon: "trash-outline",
      title: t("deleteAccount.question"),
      message:
        businessNames.length > 0
          ? t("deleteAccount.ownerMessage", { businesses: businessNames.join(", ") })
          : t("deleteAccount.message"),
      yes: t("deleteAccount.yes"),
      no: t("deleteAccount.no"),
    });
    if (isConfirmed) await deleteAccount().unwrap();
  });

  return (
    <SaveButton
      variant="danger"
      icon="trash-outline"
      title={t("deleteAccount.submit")}
      busy={isLoading}
      onPress={confirmDeletion}
    />
  );
};

export default DeleteButton;
