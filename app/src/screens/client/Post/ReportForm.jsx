import { REPORT_REASONS, reportDetails } from "@citrine/core/schemas/reports";
import { useController } from "react-hook-form";

import { useCreateReportMutation } from "../../../api/reports";
import { Field, FormSubmit, Menu, SelectionMark, Text, TextField } from "../../../components";
import { useI18n, useSchemaForm } from "../../../hooks";

const ICONS_BY_REASON = {
  spam: "megaphone-outline",
  offensive: "hand-left-outline",
  fake: "copy-outline",
  other: "help-circle-outline",
};

/** `target` is `{targetType, targetId}`. */
const ReportForm = ({ target, onSent }) => {
  const { t } = useI18n();
  const [createReport] = useCreateReportMutation();
  const form = useSchemaForm({
    schema: reportDetails,
    defaultValues: { text: "" },
    save: async (details) => {
      await createReport({ ...target, ...details }).unwrap();
      onSent();
    },
  });
  const { field, fieldState } = useController({ control: form.control, name: "reason" });
  const options = REPORT_REASONS.map((reason) => ({
    value: reason,
    icon: ICONS_BY_REASON[reason],
    title: t(`reporting.reasons.${reason}`),
    trailing: <SelectionMark selected={reason === field.value} />,
  }));

  return (
    <>
      <Field label={t("reporting.reason")} error={fieldState.error?.message}>
        <Menu options={options} selected={field.value ?? null} onChoose={field.onChange} />
      </Field>
      <TextField form={form} name="text" label={t("reporting.text")} icon="create-outline" multiline />
      <Text variant="small">{t("reporting.effect")}</Text>
      <FormSubmit form={form} variant="danger" title={t("reporting.send")} />
    </>
  );
};

export default ReportForm;
