import { isEmail } from "@citrine/core/contact";

import { useChangeContactMutation, useRequestContactCodeMutation } from "../../../api/accountSettings";
import { useI18n, useOverlays } from "../../../hooks";
import CodeScreen from "../../guest/EnterCode/CodeScreen";

const ConfirmContact = ({ navigation, route }) => {
  const { identifier } = route.params;
  const { t } = useI18n();
  const { toast } = useOverlays();
  const [requestCode] = useRequestContactCodeMutation();
  const verifyMutation = useChangeContactMutation();

  const finishChange = () => {
    toast(t(isEmail(identifier) ? "account.email.saved" : "account.phone.saved"));
    navigation.popTo("Account");
  };

  return (
    <CodeScreen
      identifier={identifier}
      requestCode={requestCode}
      verifyMutation={verifyMutation}
      onVerified={finishChange}
    />
  );
};

export default ConfirmContact;
