import { useRequestsInfiniteQuery } from "../../../api/agenda";
import { EmptyState, PagedList, Screen } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import RequestCard from "./RequestCard";

const Requests = ({ navigation }) => {
  const { t } = useI18n();
  const requests = useRequestsInfiniteQuery(useWorkplace().businessId);

  return (
    <Screen title={t("agenda.requests")} scroll={false}>
      <PagedList
        query={requests}
        renderItem={(request) => (
          <RequestCard
            request={request}
            onOpen={() => navigation.navigate("Appointment", { appointmentId: request.id })}
          />
        )}
        empty={
          <EmptyState
            icon="checkmark-done-outline"
            tone="success"
            title={t("agenda.noRequests")}
            action={{ title: t("agenda.backToAgenda"), onPress: navigation.goBack }}
          />
        }
      />
    </Screen>
  );
};

export default Requests;
