import { useCallback, useState } from "react";

import { useClientsInfiniteQuery } from "../../../api/clients";
import { EmptyState, IconButton, NotificationsButton, PagedList, Screen, SearchBox } from "../../../components";
import { useDebounced, useI18n, useToday, useWorkplace } from "../../../hooks";
import ClientCard from "./ClientCard";

const Clients = ({ navigation }) => {
  const { t } = useI18n();
  const { businessId, timezone } = useWorkplace();
  const today = useToday(timezone);
  const [search, setSearch] = useState("");
  const q = useDebounced(search.trim());
  const clients = useClientsInfiniteQuery({ businessId, q });

  const renderClient = useCallback(
    (client) => (
      <ClientCard
        client={client}
        today={today}
        onPress={() => navigation.navigate("ClientDetail", { clientRecordId: client.id })}
      />
    ),
    [navigation, today],
  );

  const startImport = () => navigation.navigate("ImportClients");
  const empty = q ? (
    <EmptyState
      icon="search-outline"
      title={t("clients.noMatch")}
      message={t("clients.noMatchHint")}
      action={{ title: t("clients.add"), onPress: () => navigation.navigate("ClientForm", { search: q }) }}
    />
  ) : (
    <EmptyState
      icon="people-outline"
      title={t("clients.none")}
      message={t("clients.noneHint")}
      action={{ title: t("clients.bringList"), icon: "cloud-upload-outline", onPress: startImport }}
    />
  );

  return (
    <Screen
      title={t("tabs.Clients")}
      actions={
        <>
          <IconButton onDark icon="cloud-upload-outline" label={t("clientImport.title")} onPress={startImport} />
          <NotificationsButton />
          <IconButton onDark icon="add" label={t("clients.new")} onPress={() => navigation.navigate("ClientForm")} />
        </>
      }
      belowTitle={<SearchBox label={t("clients.search")} value={search} onChange={setSearch} />}
      scroll={false}
    >
      <PagedList query={clients} keyboardDismissMode="on-drag" renderItem={renderClient} empty={empty} />
    </Screen>
  );
};

export default Clients;
