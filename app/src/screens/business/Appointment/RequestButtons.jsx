import { Button, Row } from "../../../components";
import { useI18n } from "../../../hooks";
import { useStatusChange } from "./useStatusChange";

const RequestButtons = ({ appointment, style }) => {
  const { t } = useI18n();
  const setting = useStatusChange(appointment);
  return (
    <Row style={style}>
      <Button fill variant="dangerOutline" title={t("appointment.decline")} {...setting("cancelled")} />
      <Button fill title={t("appointment.confirm")} {...setting("confirmed")} />
    </Row>
  );
};

export default RequestButtons;
