import { useRemoveMemberMutation } from "../../../api/team";
import { SaveButton } from "../../../components";
import { useAction, useFinishChange, useI18n, useOverlays } from "../../../hooks";

const RemoveButton = ({ member: { id, name }, onConfirmed }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const finish = useFinishChange();
  const [removeMember] = useRemoveMemberMutation();

  const [remove, busy] = useAction(async () => {
    const confirmed = await confirm({
      tone: "danger",
      icon: "person-remove-outline",
      title: t("team.remove.title", { name }),
      message: t("team.remove.message"),
      yes: t("team.remove.yes"),
      no: t("team.remove.no"),
    });
    if (!confirmed) return;
    onConfirmed();
    finish(await removeMember(id).unwrap(), t("team.remove.done", { name }));
  });

  return (
    <SaveButton
      variant="dangerOutline"
      icon="person-remove-outline"
      title={t("team.remove.action")}
      busy={busy}
      onPress={remove}
    />
  );
};

export default RemoveButton;
