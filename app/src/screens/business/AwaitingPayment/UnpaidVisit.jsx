import { useWaiveChargeMutation } from "../../../api/cash";
import { Button, Card, Row } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";
import VisitRow from "../Cash/VisitRow";
import { styles } from "./styles";

const UnpaidVisit = ({ visit, onPay }) => {
  const { t } = useI18n();
  const { confirm } = useOverlays();
  const isOnline = useIsOnline();
  const [waiveCharge] = useWaiveChargeMutation();

  const [waive] = useAction(async () => {
    const agreed = await confirm({
      icon: "gift-outline",
      title: t("cash.noCharge.title"),
      message: t("cash.noCharge.message"),
      yes: t("cash.noCharge.yes"),
      no: t("cash.noCharge.no"),
    });
    if (agreed) await waiveCharge({ businessId: visit.businessId, appointmentId: visit.id }).unwrap();
  });

  return (
    <Card edge flush style={styles.card}>
      <VisitRow visit={visit} />
      <Row style={styles.actions}>
        <Button fill variant="outline" title={t("cash.noCharge.action")} disabled={!isOnline} onPress={waive} />
        <Button fill title={t("cash.takePayment")} disabled={!isOnline} onPress={onPay} />
      </Row>
    </Card>
  );
};

export default UnpaidVisit;
