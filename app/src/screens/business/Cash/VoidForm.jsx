import { voiding } from "@citrine/core/schemas/cash";

import { useVoidCashEntryMutation } from "../../../api/cash";
import { Chip, FormSubmit, Row, Section, TextField } from "../../../components";
import { useI18n, useSchemaForm } from "../../../hooks";
import { space } from "../../../theme";
import EntryRow from "./EntryRow";

const USUAL_REASONS = ["amount", "method", "twice"];

const VoidForm = ({ entry, onDone }) => {
  const { t } = useI18n();
  const [voidEntry] = useVoidCashEntryMutation();

  const form = useSchemaForm({
    schema: voiding,
    defaultValues: { reason: "" },
    save: async ({ reason }) => {
      await voidEntry({ businessId: entry.businessId, entryId: entry.id, reason }).unwrap();
      onDone();
    },
  });

  return (
    <>
      <Section>
        <EntryRow entry={entry} />
      </Section>
      <TextField
        form={form}
        name="reason"
        label={t("cash.void.reason")}
        hint={t("cash.void.hint")}
        icon="create-outline"
      />
      <Row wrap gap={space.tight}>
        {USUAL_REASONS.map((key) => t(`cash.void.reasons.${key}`)).map((reason) => (
          <Chip key={reason} title={reason} onPress={() => form.setValue("reason", reason, { shouldValidate: true })} />
        ))}
      </Row>
      <FormSubmit form={form} variant="danger" title={t("cash.void.action")} />
    </>
  );
};

export default VoidForm;
