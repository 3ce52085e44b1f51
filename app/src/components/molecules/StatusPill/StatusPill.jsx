import { useI18n } from "../../../hooks";
import { STATUS_LOOKS } from "../../../theme/looks";
import Pill from "../../atoms/Pill/Pill";

const StatusPill = ({ status }) => {
  const { t } = useI18n();
  return <Pill title={t(`common.status.${status}`)} {...STATUS_LOOKS[status]} />;
};

export default StatusPill;
