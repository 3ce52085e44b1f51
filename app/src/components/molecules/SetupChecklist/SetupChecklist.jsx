import { missingSetup } from "@citrine/core/setup";
import { useNavigation } from "@react-navigation/native";

import { useServicesQuery } from "../../../api/services";
import { useTeamQuery } from "../../../api/team";
import { useI18n, useWorkplace } from "../../../hooks";
import { space } from "../../../theme";
import Button from "../../atoms/Button/Button";
import Card from "../../atoms/Card/Card";
import Pill from "../../atoms/Pill/Pill";
import Row from "../../atoms/Row/Row";
import Text from "../../atoms/Text/Text";
import { styles } from "./styles";

/** Tells an owner what is left to do, for as long as the business cannot be booked. `inset` suits a bare page. */
const SetupChecklist = ({ inset }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { businessId, isOwner } = useWorkplace();
  const services = useServicesQuery(businessId, { skip: !isOwner }).data?.items;
  const team = useTeamQuery(businessId, { skip: !isOwner }).data?.items;

  const missing = services && team ? missingSetup({ services, team }) : [];
  if (missing.length === 0) return null;
  const done = ["details", "service", "hours"].filter((step) => !missing.includes(step));

  return (
    <Card edge style={inset && styles.inset}>
      <Text role="heading" aria-level={2} variant="heading">
        {t("setup.notBookable")}
      </Text>
      <Row wrap gap={space.tight}>
        {done.map((step) => (
          <Pill key={step} tone="success" icon="checkmark-circle" title={t(`setup.done.${step}`)} />
        ))}
        {missing.map((step) => (
          <Pill key={step} tone="warning" icon="ellipse-outline" title={t(`setup.missing.${step}`)} />
        ))}
      </Row>
      <Button title={t("setup.finish")} onPress={() => navigation.navigate("SetUpBusiness")} />
    </Card>
  );
};

export default SetupChecklist;
