import { ListCard, Pill, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const ServiceCard = ({ service, team, onPress }) => {
  const { t, format } = useI18n();
  const { active, bufferMin, staffIds } = service;
  const names = team.filter(({ id }) => staffIds.includes(id)).map(({ name }) => name);

  return (
    <ListCard
      title={service.name}
      detail={joinDetails(
        format.duration(service.durationMin),
        bufferMin > 0 && t("services.plusCleanUp", { duration: format.duration(bufferMin) }),
      )}
      trailing={<Text variant="money">{format.money(service.price, service.currency)}</Text>}
      onPress={onPress}
    >
      {team.length > 1 && names.length > 0 ? (
        <Text variant="small" lines={1}>
          {names.length === team.length ? t("services.everyone") : names.join(", ")}
        </Text>
      ) : null}
      {active && staffIds.length === 0 ? <Pill tone="warning" icon="warning" title={t("services.nobody")} /> : null}
    </ListCard>
  );
};

export default ServiceCard;
