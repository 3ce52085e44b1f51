import { useChangeServiceMutation } from "../../../api/services";
import { Button } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";

/** Archives or restores at once, and leaves the form as it was typed. */
const ArchiveButton = ({ service: { id, name, active } }) => {
  const { t } = useI18n();
  const { confirm, toast } = useOverlays();
  const isOnline = useIsOnline();
  const [changeService, { isLoading }] = useChangeServiceMutation();

  const askToArchive = () =>
    confirm({
      tone: "danger",
      icon: "archive-outline",
      title: t("services.archiving.title", { name }),
      message: t("services.archiving.message"),
      yes: t("services.archiving.yes"),
      no: t("services.archiving.no"),
    });

  const [toggle] = useAction(async () => {
    if (active && !(await askToArchive())) return;
    await changeService({ serviceId: id, active: !active }).unwrap();
    toast(t(active ? "services.archived" : "services.restored"));
  });

  const look = active
    ? { variant: "dangerOutline", icon: "archive-outline", title: t("services.archive") }
    : { variant: "outline", icon: "arrow-undo-outline", title: t("services.restore") };
  return <Button {...look} busy={isLoading} disabled={!isOnline} onPress={toggle} />;
};

export default ArchiveButton;
