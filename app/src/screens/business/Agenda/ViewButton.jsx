import { IconButton } from "../../../components";
import { useI18n, useOverlays, useWorkplace } from "../../../hooks";

/** Opens the menu of the agenda's views: "grid", "list" and "week". */
const ViewButton = ({ view, onChange }) => {
  const { t } = useI18n();
  const { choose } = useOverlays();
  const { isOwner } = useWorkplace();

  const pickView = async () => {
    const picked = await choose({
      title: t("agenda.changeView"),
      selected: view,
      options: [
        { value: "grid", icon: "grid-outline", title: t("agenda.showGrid"), detail: isOwner && t("agenda.dragHint") },
        { value: "list", icon: "list", title: t("agenda.showList") },
        { value: "week", icon: "calendar-outline", title: t("agenda.showWeek") },
      ],
    });
    if (picked) onChange(picked);
  };

  return (
    <IconButton
      onDark
      icon={view === "list" ? "list" : "grid-outline"}
      label={t("agenda.changeView")}
      onPress={pickView}
    />
  );
};

export default ViewButton;
