import { Icon, ListRow, Pill, Section, Text } from "../../../../components";
import { useI18n, useToday } from "../../../../hooks";
import { colors } from "../../../../theme";

const ICON_SIZE = 24;

const CONFLICT_STYLES = {
  overlap: { tone: "danger", icon: "time" },
  past: { tone: "info", icon: "play-back" },
  time_off: { tone: "warning", icon: "airplane" },
  outside_hours: { tone: "warning", icon: "moon" },
};

/** Each repeat with its conflict. All except overlaps can be ticked or unticked. */
const RepeatList = ({ recurrence: { repeats, selectedCount, toggleRepeat }, timezone }) => {
  const { t, format } = useI18n();
  const today = useToday(timezone);

  const getSelectionProps = (repeat) =>
    repeat.conflict === "overlap"
      ? { accessible: true, leading: <Icon name="close-circle" size={ICON_SIZE} color={colors.danger} /> }
      : {
          role: "checkbox",
          "aria-checked": repeat.isSelected,
          leading: (
            <Icon name={repeat.isSelected ? "checkbox" : "square-outline"} size={ICON_SIZE} color={colors.primary} />
          ),
          onPress: () => toggleRepeat(repeat),
        };

  return (
    <Section
      title={t("series.nextVisits")}
      aside={t("series.selectedCount", { selected: selectedCount, total: repeats.length })}
    >
      {repeats.map((repeat) => (
        <ListRow
          key={repeat.date}
          title={format.dateFrom(today, repeat.date)}
          trailing={<Text variant="muted">{format.time(repeat.start, timezone)}</Text>}
          chevron={false}
          {...getSelectionProps(repeat)}
        >
          {repeat.conflict ? (
            <Pill title={t(`series.conflict.${repeat.conflict}`)} {...CONFLICT_STYLES[repeat.conflict]} />
          ) : null}
        </ListRow>
      ))}
    </Section>
  );
};

export default RepeatList;
