import { useNavigation } from "@react-navigation/native";

import { Button, EmptyState, ListRow, Screen, Section } from "../../../components";
import { useI18n } from "../../../hooks";

const Ready = ({ business }) => {
  const { t } = useI18n();
  const navigation = useNavigation();

  return (
    <Screen
      title={business.name}
      narrow
      footer={<Button title={t("setup.toAgenda")} onPress={() => navigation.popTo("Home", { screen: "Agenda" })} />}
    >
      <EmptyState
        icon="checkmark-circle-outline"
        tone="success"
        title={t("setup.ready")}
        message={t(business.approveBookings ? "setup.readyToApprove" : "setup.readyHint")}
      />
      <Section title={t("setup.next")}>
        <ListRow
          icon="eye-outline"
          title={t("setup.seeProfile")}
          onPress={() => navigation.navigate("BusinessProfile", { businessId: business.id })}
        />
        <ListRow
          icon="pricetags-outline"
          title={t("setup.moreServices")}
          onPress={() => navigation.navigate("Services")}
        />
        <ListRow icon="people-outline" title={t("setup.addTeam")} onPress={() => navigation.navigate("Team")} />
      </Section>
    </Screen>
  );
};

export default Ready;
