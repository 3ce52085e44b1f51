import { Section } from "../../../components";
import { useI18n } from "../../../hooks";
import BarRow from "./BarRow";
import { getRatio } from "./scales";

const COUNT_FIELDS = ["newCount", "returningCount"];

const ClientsSection = ({ unit, current: { clients }, previous }) => {
  const { t, format } = useI18n();
  const totalCount = clients.newCount + clients.returningCount;
  return (
    <Section title={t("insights.clients.title")} aside={format.number(totalCount)}>
      {COUNT_FIELDS.map((field) => (
        <BarRow
          key={field}
          title={t(`insights.clients.${field}`)}
          detail={t(`insights.${unit}.previousValue`, { value: format.number(previous.clients[field]) })}
          value={format.number(clients[field])}
          ratio={getRatio(clients[field], totalCount)}
        />
      ))}
    </Section>
  );
};

export default ClientsSection;
