import { ListRow, Section, Text } from "../../../components";
import { useI18n } from "../../../hooks";

const ServicesSection = ({ appointment: { lines, price, currency } }) => {
  const { t, format } = useI18n();
  return (
    <Section title={t("appointment.services")} aside={lines.length > 1 && format.money(price, currency)}>
      {lines.map((line, index) => (
        <ListRow
          key={index}
          title={line.name}
          detail={format.duration(line.durationMin)}
          trailing={<Text variant="money">{format.money(line.price, currency)}</Text>}
        />
      ))}
    </Section>
  );
};

export default ServicesSection;
