import { useClientQuery, useClientVisitsInfiniteQuery } from "../../../api/clients";
import { Button, EmptyState, LoadedScreen, PagedList, Screen, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import HeaderActions from "./HeaderActions";
import Summary from "./Summary";
import UpcomingVisits from "./UpcomingVisits";
import VisitCard from "./VisitCard";

const UPCOMING_AT_ONCE = 4;

const ClientDetail = ({ navigation, route }) => {
  const { clientRecordId } = route.params;
  const { t } = useI18n();
  const record = useClientQuery(clientRecordId);
  const upcoming = useClientVisitsInfiniteQuery({ clientRecordId, when: "upcoming", limit: UPCOMING_AT_ONCE });
  const history = useClientVisitsInfiniteQuery({ clientRecordId, when: "past" });
  const book = () => navigation.navigate("ManualBooking", { clientRecordId });

  return (
    <LoadedScreen title={t("clients.client")} query={[record, upcoming]}>
      {(client) => (
        <Screen
          title={t("clients.client")}
          actions={<HeaderActions client={client} />}
          footer={<Button icon="calendar-outline" title={t("clients.book")} onPress={book} />}
          scroll={false}
        >
          <PagedList
            query={history}
            header={
              <>
                <Summary client={client} />
                <UpcomingVisits query={upcoming} />
                <Text role="heading" aria-level={2} variant="overline">
                  {t("clients.history")}
                </Text>
              </>
            }
            renderItem={(visit) => <VisitCard visit={visit} />}
            empty={<EmptyState icon="time-outline" title={t("clients.noHistory")} />}
          />
        </Screen>
      )}
    </LoadedScreen>
  );
};

export default ClientDetail;
