import { Section } from "../../../components";
import { useI18n } from "../../../hooks";
import BarRow from "./BarRow";
import ChangePill from "./ChangePill";
import RingSummary from "./RingSummary";
import { getRatio } from "./scales";

const getBookedRatio = ({ bookedMin, workingMin }) => getRatio(bookedMin, workingMin);

const OccupancySection = ({ unit, current: { occupancy }, previous }) => {
  const { t, format } = useI18n();
  if (occupancy.workingMin === 0) return null;

  const ratio = getBookedRatio(occupancy);
  const previousRatio = getBookedRatio(previous.occupancy);
  const members = occupancy.byMember.length > 1 ? occupancy.byMember : [];
  const describeHours = ({ bookedMin, workingMin }) =>
    t("insights.occupancy.hours", { booked: format.duration(bookedMin), working: format.duration(workingMin) });

  return (
    <Section title={t("insights.occupancy.title")}>
      <RingSummary
        ratio={ratio}
        title={describeHours(occupancy)}
        detail={t(`insights.${unit}.previousValue`, { value: format.percent(previousRatio) })}
      >
        {previous.occupancy.workingMin > 0 ? (
          <ChangePill
            change={Math.round(ratio * 100) - Math.round(previousRatio * 100)}
            formatChange={(count) => t("insights.change.points", { count })}
          />
        ) : null}
      </RingSummary>
      {members.map((member) => (
        <BarRow
          key={member.id}
          title={member.name}
          detail={describeHours(member)}
          value={format.percent(getBookedRatio(member))}
          ratio={getBookedRatio(member)}
        />
      ))}
    </Section>
  );
};

export default OccupancySection;
