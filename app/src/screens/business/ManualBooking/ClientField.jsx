import { useController } from "react-hook-form";

import { useClientQuery } from "../../../api/clients";
import { Button, ClientPicker, PickerField } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";

/** Without a client, the visit is a walk-in. */
const ClientField = ({ form }) => {
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const { field, fieldState } = useController({ control: form.control, name: "clientRecordId" });
  const client = useClientQuery(field.value, { skip: !field.value }).currentData;

  const pick = async () => {
    const record = await sheet(t("manualBooking.client"), (answer) => (
      <ClientPicker onPick={answer}>
        {field.value ? (
          <Button
            variant="outline"
            icon="walk-outline"
            title={t("common.walkIn")}
            onPress={() => answer({ id: null })}
          />
        ) : null}
      </ClientPicker>
    ));
    if (record) field.onChange(record.id);
  };

  return (
    <PickerField
      icon={field.value ? "person-outline" : "walk-outline"}
      label={t("manualBooking.client")}
      value={field.value ? client?.name : t("common.walkIn")}
      placeholder={t("common.loading")}
      hint={client?.noShowCount > 0 && t("clients.noShows", { count: client.noShowCount })}
      error={fieldState.error?.message}
      onPress={pick}
    />
  );
};

export default ClientField;
