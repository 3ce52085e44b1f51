import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { EmptyState, Loaded, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import BookingForm from "./BookingForm";

const ManualBooking = ({ navigation, route }) => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const queries = [useServicesQuery(businessId), useTeamQuery(businessId)];
  const [services, team] = queries.map(({ currentData }) => currentData?.items);
  const onOffer = services?.filter(({ active }) => active);

  if (team && onOffer?.length > 0) return <BookingForm services={onOffer} team={team} {...route.params} />;
  return (
    <Screen narrow title={t("agenda.add")}>
      <Loaded query={queries}>
        {() => (
          <EmptyState
            icon="pricetags-outline"
            title={t("manualBooking.noServices")}
            action={{ title: t("manualBooking.addService"), onPress: () => navigation.navigate("ServiceForm", {}) }}
          />
        )}
      </Loaded>
    </Screen>
  );
};

export default ManualBooking;
