import { useState } from "react";

import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { EmptyState, IconButton, PagedList, Screen, Segments } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import ServiceCard from "./ServiceCard";

const LISTS = ["offered", "archived"];

const Services = ({ navigation }) => {
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const services = useServicesQuery(businessId);
  const team = useTeamQuery(businessId).data?.items ?? [];
  const [list, setList] = useState("offered");
  const showsOffered = list === "offered";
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
        data={services.data?.items.filter(({ active }) => active === showsOffered)}
        renderItem={(service) => (
          <ServiceCard
            service={service}
            team={team}
            onPress={() => navigation.navigate("ServiceForm", { serviceId: service.id })}
          />
        )}
        empty={
          <EmptyState
            icon={showsOffered ? "pricetags-outline" : "archive-outline"}
            title={t(`services.lists.${list}.empty`)}
            message={t(`services.lists.${list}.emptyHint`)}
            action={showsOffered && { title: t("services.add"), icon: "add", onPress: add }}
          />
        }
      />
    </Screen>
  );
};

export default Services;
