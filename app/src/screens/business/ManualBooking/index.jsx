import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { EmptyState, LoadedScreen, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import BookingForm from "./BookingForm";

const ManualBooking = ({ navigation, route }) => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const queries = [useServicesQuery(businessId), useTeamQuery(businessId)];

  const nothingToBook = (
    <Screen narrow title={t("agenda.add")}>
      <EmptyState
        icon="pricetags-outline"
        title={t("manualBooking.noServices")}
        action={{ title: t("manualBooking.addService"), onPress: () => navigation.navigate("ServiceForm") }}
      />
    </Screen>
  );

  return (
    <LoadedScreen title={t("agenda.add")} query={queries}>
      {(services, team) => {
        const onOffer = services.items.filter(({ active }) => active);
        if (onOffer.length === 0) return nothingToBook;
        return <BookingForm services={onOffer} team={team.items} {...route.params} />;
      }}
    </LoadedScreen>
  );
};

export default ManualBooking;
