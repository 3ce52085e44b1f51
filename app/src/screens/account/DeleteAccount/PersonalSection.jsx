import { Section } from "../../../components";
import { useI18n } from "../../../hooks";
import ConsequenceRow from "./ConsequenceRow";

const PersonalSection = ({ upcomingCount }) => {
  const { t } = useI18n();
  return (
    <Section title={t("deleteAccount.personal")}>
      {upcomingCount > 0 ? <ConsequenceRow name="bookings" icon="calendar-outline" count={upcomingCount} /> : null}
      <ConsequenceRow name="profile" icon="person-outline" />
      <ConsequenceRow name="history" icon="eye-off-outline" />
      <ConsequenceRow name="sessions" icon="log-out-outline" />
    </Section>
  );
};

export default PersonalSection;
