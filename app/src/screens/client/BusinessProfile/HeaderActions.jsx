import { Button, Row } from "../../../components";
import { useCall, useDirections, useI18n } from "../../../hooks";

const HeaderActions = ({ business: { address, point, phone } }) => {
  const { t } = useI18n();
  const call = useCall();
  const showDirections = useDirections();
  return (
    <Row>
      {address ? (
        <Button
          fill
          variant="outline"
          icon="navigate-outline"
          title={t("businessProfile.directions")}
          onPress={() => showDirections(point)}
        />
      ) : null}
      <Button
        fill
        variant="outline"
        icon="call-outline"
        title={t("businessProfile.call")}
        onPress={() => call(phone)}
      />
    </Row>
  );
};

export default HeaderActions;
