import { offersAll } from "@citrine/core/appointments";
import { LIMITS } from "@citrine/core/limits";

import { useServicesQuery } from "../../../api/services";
import { Banner, PagedList, Screen, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import CallInstead from "./CallInstead";
import ChoiceCard from "./ChoiceCard";
import ContinueBar from "./ContinueBar";

const ServiceStep = ({ header, business, services, choices, onDone }) => {
  const { t, format } = useI18n();
  const { refetch } = useServicesQuery(business.id, { refetchOnMountOrArgChange: false });
  const { serviceIds, setServiceIds, lostService, visit, candidates } = choices;
  const isFull = serviceIds.length >= LIMITS.servicesPerVisit;

  const renderService = ({ id, name, durationMin, price, currency }) => {
    const selected = serviceIds.includes(id);
    const fits = candidates.some((member) => offersAll(member, [id]));
    return (
      <ChoiceCard
        role="checkbox"
        title={name}
        detail={joinDetails(format.duration(durationMin), !fits && t("book.separateVisit"))}
        trailing={<Text variant="money">{format.money(price, currency)}</Text>}
        selected={selected}
        disabled={!selected && (isFull || !fits)}
        onPress={() => setServiceIds(selected ? serviceIds.filter((other) => other !== id) : [...serviceIds, id])}
      />
    );
  };

  const advice = lostService ? (
    <Banner tone="warning" message={t("book.serviceGone")} />
  ) : (
    services.length > 1 && <Text variant="muted">{t("book.severalHint", { limit: LIMITS.servicesPerVisit })}</Text>
  );

  const total = visit && (
    <ContinueBar
      title={joinDetails(format.money(visit.price, business.currency), format.duration(visit.durationMin))}
      detail={t("book.serviceCount", { count: serviceIds.length })}
      onPress={onDone}
    />
  );

  return (
    <Screen {...header} scroll={false} footer={total}>
      <PagedList
        query={{ currentData: { items: services }, refetch }}
        header={advice}
        renderItem={renderService}
        empty={<CallInstead title={t("book.noServices")} phone={business.phone} />}
      />
    </Screen>
  );
};

export default ServiceStep;
