import { Button, Row } from "../../../components";
import { useI18n } from "../../../hooks";
import { useStatusChange } from "./useStatusChange";

const OutcomeButtons = ({ appointment }) => {
  const { t } = useI18n();
  const setting = useStatusChange(appointment);
  return (
    <Row>
      <Button fill variant="outline" title={t("common.status.no_show")} {...setting("no_show")} />
      <Button fill icon="checkmark-done" title={t("appointment.complete")} {...setting("completed")} />
    </Row>
  );
};

export default OutcomeButtons;
