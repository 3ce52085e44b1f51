import { useState } from "react";

import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { EmptyState, IconButton, PagedList, Screen, SearchBox, Segments } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { fold } from "../../../utils/fold";
import ServiceCard from "./ServiceCard";

const LISTS = ["offered", "archived"];
const SEARCHABLE_FROM = 8;

const Services = ({ navigation }) => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const services = useServicesQuery(businessId);
  const team = useTeamQuery(businessId).data?.items ?? [];
  const [list, setList] = useState("offered");
  const [typed, setTyped] = useState("");
  const showsOffered = list === "offered";
  const listedServices = services.data?.items.filter(({ active }) => active === showsOffered) ?? [];
  const hasSearchBox = listedServices.length >= SEARCHABLE_FROM || typed !== "";
  const sought = fold(typed);
  const lists = LISTS.map((value) => ({ value, title: t(`services.lists.${value}.name`) }));
  const add = () => navigation.navigate("ServiceForm");

  return (
    <Screen
      title={t("services.title")}
      actions={<IconButton onDark icon="add" label={t("services.new")} onPress={add} />}
      belowTitle={<Segments options={lists} value={list} onChange={setList} />}
      scroll={false}
    >
      <PagedList
        query={services}
        data={listedServices.filter(({ name }) => fold(name).includes(sought))}
        header={hasSearchBox && <SearchBox label={t("services.search")} value={typed} onChange={setTyped} />}
        renderItem={(service) => (
          <ServiceCard
            service={service}
            team={team}
            onPress={() => navigation.navigate("ServiceForm", { serviceId: service.id })}
          />
        )}
        empty={
          sought ? (
            <EmptyState icon="search-outline" title={t("services.noMatch")} />
          ) : (
            <EmptyState
              icon={showsOffered ? "pricetags-outline" : "archive-outline"}
              title={t(`services.lists.${list}.empty`)}
              message={t(`services.lists.${list}.emptyHint`)}
              action={showsOffered && { title: t("services.add"), icon: "add", onPress: add }}
            />
          )
        }
      />
    </Screen>
  );
};

export default Services;
