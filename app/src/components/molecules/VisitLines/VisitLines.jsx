import { useI18n } from "../../../hooks";
import Text from "../../atoms/Text/Text";
import ListRow from "../ListRow/ListRow";
import Section from "../Section/Section";

const VisitLines = ({ lines, price, currency }) => {
  const { t, format } = useI18n();
  const hasTotal = lines.length > 1;
  return (
    <Section title={t("bookings.services", { count: lines.length })}>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.name}
          detail={format.duration(line.durationMin)}
          trailing={<Text variant={hasTotal ? "body" : "money"}>{format.money(line.price, currency)}</Text>}
        />
      ))}
      {hasTotal ? (
        <ListRow title={t("bookings.total")} trailing={<Text variant="money">{format.money(price, currency)}</Text>} />
      ) : null}
    </Section>
  );
};

export default VisitLines;
