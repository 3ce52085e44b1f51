import { useRemoveMemberMutation } from "../../../api/team";
import { Button } from "../../../components";
import { useAction, useFinishChange, useI18n, useIsOnline, useOverlays } from "../../../hooks";

const RemoveButton = ({ member: { id, name }, onConfirmed }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const finish = useFinishChange();
  const isOnline = useIsOnline();
  const [removeMember, { isLoading }] = useRemoveMemberMutation();

  const [remove] = useAction(async () => {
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
    <Button
      variant="dangerOutline"
      icon="person-remove-outline"
      title={t("team.remove.action")}
      busy={isLoading}
      disabled={!isOnline}
      onPress={remove}
    />
  );
};

export default RemoveButton;
