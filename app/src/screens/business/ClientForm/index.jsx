import { useAddClientMutation, useChangeClientMutation, useClientQuery } from "../../../api/clients";
import { LoadedScreen } from "../../../components";
import { useCreate, useI18n, useWorkplace } from "../../../hooks";
import { clientFromSearch } from "../../../utils/clientFromSearch";
import DetailsForm from "./DetailsForm";

/** Edits `clientRecordId`, or else adds a client, starting from the `search` that didn't find them. */
const ClientForm = ({ navigation, route }) => {
  const { clientRecordId, search } = route.params ?? {};
  const { t } = useI18n();
  const { businessId } = useWorkplace();
  const client = useClientQuery(clientRecordId, { skip: !clientRecordId });
  const addClient = useCreate(useAddClientMutation());
  const [changeClient] = useChangeClientMutation();

  const add = async (details) => {
    const { id } = await addClient({ businessId, ...details });
    navigation.replace("ClientDetail", { clientRecordId: id });
  };
  const change = async (details) => {
    await changeClient({ clientRecordId, ...details }).unwrap();
    navigation.goBack();
  };

  if (!clientRecordId) return <DetailsForm title={t("clients.new")} client={clientFromSearch(search)} save={add} />;
  return (
    <LoadedScreen title={t("clients.edit")} query={client}>
      {(record) => <DetailsForm title={t("clients.edit")} client={record} save={change} />}
    </LoadedScreen>
  );
};

export default ClientForm;
