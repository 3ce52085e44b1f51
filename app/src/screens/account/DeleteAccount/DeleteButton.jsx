import { useDispatch } from "react-redux";

import { SaveButton } from "../../../components";
import { useAction, useI18n, useOverlays } from "../../../hooks";
import { deleteAccount } from "../../../store/accountDeletion";

const DeleteButton = ({ workplaces }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const dispatch = useDispatch();
  const [submitDeletion, isDeleting] = useAction(() => dispatch(deleteAccount()));
  const businessNames = workplaces.filter(({ isOwner }) => isOwner).map(({ name }) => name);

  const confirmDeletion = async () => {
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
    if (isConfirmed) submitDeletion();
  };

  return (
    <SaveButton
      variant="danger"
      icon="trash-outline"
      title={t("deleteAccount.submit")}
      busy={isDeleting}
      onPress={confirmDeletion}
    />
  );
};

export default DeleteButton;
