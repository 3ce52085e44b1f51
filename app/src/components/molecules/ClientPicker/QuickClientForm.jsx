import { newClient, withPhoneOf } from "@citrine/core/schemas/clients";

import { useAddClientMutation } from "../../../api/clients";
import { useCreate, useI18n, useSchemaForm, useWorkplace } from "../../../hooks";
import { clientFromSearch } from "../../../utils/clientFromSearch";
import Button from "../../atoms/Button/Button";
import ClientFields from "../ClientFields/ClientFields";
import FormSubmit from "../FormSubmit/FormSubmit";

const QuickClientForm = ({ search, onAdded, onCancel }) => {
  const { t } = useI18n();
  const { businessId, country } = useWorkplace();
  const addClient = useCreate(useAddClientMutation());
  const form = useSchemaForm({
    schema: withPhoneOf(country, newClient),
    defaultValues: clientFromSearch(search),
    save: async (client) => onAdded(await addClient({ businessId, ...client })),
  });

  return (
    <>
      <ClientFields form={form} />
      <FormSubmit form={form} title={t("clients.add")} />
      <Button variant="link" title={t("clients.backToSearch")} onPress={onCancel} />
    </>
  );
};

export default QuickClientForm;
