import { CLIENT_SIDE } from "@citrine/core/sides";
import { useNavigation } from "@react-navigation/native";
import { useDispatch } from "react-redux";

import { ListRow, Section } from "../../../components";
import { useI18n, useUser, useWorkplace } from "../../../hooks";
import { sideChosen } from "../../../store/session";

const SidesSection = () => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const current = useWorkplace();
  const others = useUser().workplaces.filter((workplace) => workplace !== current);

  return (
    <>
      <Section title={t("profile.switchTo")}>
        {current ? (
          <ListRow
            icon="compass-outline"
            title={t("profile.clientSide")}
            detail={t("profile.clientSideHint")}
            onPress={() => dispatch(sideChosen(CLIENT_SIDE))}
          />
        ) : null}
        {others.map(({ businessId, name, isOwner }) => (
          <ListRow
            key={businessId}
            icon="storefront-outline"
            title={name}
            detail={t(isOwner ? "profile.asOwner" : "profile.asStaff")}
            onPress={() => dispatch(sideChosen(businessId))}
          />
        ))}
      </Section>
      <Section title={t("profile.forProfessionals")}>
        <ListRow
          icon="add-circle-outline"
          title={t("details.open")}
          detail={t("details.openHint")}
          onPress={() => navigation.navigate("OpenBusiness")}
        />
        <ListRow
          icon="qr-code-outline"
          title={t("invites.joinTitle")}
          detail={t("invites.joinRowHint")}
          onPress={() => navigation.navigate("JoinTeam")}
        />
      </Section>
    </>
  );
};

export default SidesSection;
