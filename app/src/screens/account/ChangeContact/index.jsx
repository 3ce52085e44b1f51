import { useRequestContactCodeMutation } from "../../../api/accountSettings";
import { Banner, FormSubmit, Screen } from "../../../components";
import { useI18n, useUser } from "../../../hooks";
import IdentifierFields from "../../guest/Welcome/IdentifierFields";
import { useCodeRequestForm } from "../../guest/Welcome/useCodeRequestForm";

const ChangeContact = ({ navigation, route }) => {
  const { method } = route.params;
  const { t } = useI18n();
  const action = useUser()[method] ? "change" : "add";
  const [requestCode] = useRequestContactCodeMutation();
  const form = useCodeRequestForm(requestCode, (identifier) => navigation.navigate("ConfirmContact", { identifier }));

  return (
    <Screen
      title={t(`account.${method}.${action}`)}
      narrow
      footer={<FormSubmit form={form} title={t("signIn.send")} />}
    >
      <IdentifierFields form={form} method={method} />
      <Banner message={t(`account.${method}.hint`)} />
    </Screen>
  );
};

export default ChangeContact;
