import { Button, Row } from "../../../components";
import { useCall, useI18n } from "../../../hooks";
import FollowButton from "./FollowButton";

const HeaderActions = ({ business: { id, name, phone, isPrivate, followStatus, blocked } }) => {
  const { t } = useI18n();
  const callPhone = useCall();
  return (
    <Row>
      {blocked ? null : <FollowButton businessId={id} name={name} isPrivate={isPrivate} followStatus={followStatus} />}
      <Button
        fill
        variant="outline"
        icon="call-outline"
        title={t("businessProfile.call")}
        onPress={() => callPhone(phone)}
      />
    </Row>
  );
};

export default HeaderActions;
