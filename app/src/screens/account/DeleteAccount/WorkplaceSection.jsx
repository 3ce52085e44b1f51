import { Section } from "../../../components";
import ConsequenceRow from "./ConsequenceRow";

const WorkplaceSection = ({ name, isOwner, upcomingCount, releasedMemberCount }) => (
  <Section title={name}>
    <ConsequenceRow name={isOwner ? "business" : "membership"} icon="storefront-outline" />
    {upcomingCount > 0 ? (
      <ConsequenceRow name={isOwner ? "cancelled" : "reassigned"} icon="calendar-outline" count={upcomingCount} />
    ) : null}
    {releasedMemberCount > 0 ? <ConsequenceRow name="team" icon="people-outline" count={releasedMemberCount} /> : null}
  </Section>
);

export default WorkplaceSection;
