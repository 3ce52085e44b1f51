import { holdsNames } from "@citrine/core/schemas/clients";
import { useState } from "react";

import { useImportClientsMutation, useImportPreviewQuery } from "../../../api/clientImport";
import { Banner, ListRow, SaveButton, Screen, Section, Skeleton } from "../../../components";
import { useAction, useI18n, useWorkplace } from "../../../hooks";
import ColumnMatch from "./ColumnMatch";
import EncodingChoice from "./EncodingChoice";
import Findings from "./Findings";
import Refusal from "./Refusal";
import Sample from "./Sample";

const Preview = ({ frame, file, onOtherFile, onDone }) => {
  const { t, format } = useI18n();
  const [choices, setChoices] = useState({});
  const request = { businessId: useWorkplace().businessId, file, ...choices };
  const { data: preview, error, isFetching, refetch } = useImportPreviewQuery(request);
  const [importClients] = useImportClientsMutation();
  const [save, isSaving] = useAction(async () => onDone(await importClients(request).unwrap()));

  const correct = (choice) => setChoices((earlier) => ({ ...earlier, ...choice }));
  const count = preview?.added ?? 0;
  const hasFailed = Boolean(error) && !isFetching;
  const footer = (
    <SaveButton
      title={isFetching ? t("clientImport.reading") : t("clientImport.add", { count, number: format.number(count) })}
      busy={isFetching || isSaving}
      disabled={count === 0}
      onPress={save}
    />
  );

  return (
    <Screen {...frame} footer={hasFailed ? null : footer}>
      <Section>
        <ListRow
          icon="document-text-outline"
          title={file.name}
          detail={t("clientImport.otherFile")}
          onPress={onOtherFile}
        />
      </Section>
      {hasFailed ? <Refusal error={error} onRetry={refetch} /> : null}
      {choices.encoding || error?.code === "garbled_text" ? (
        <EncodingChoice encoding={choices.encoding} onCorrect={correct} />
      ) : null}
      {isFetching && !preview ? <Skeleton /> : null}
      {preview ? (
        <>
          {preview.sheet ? <Banner message={t("clientImport.sheet", { name: preview.sheet })} /> : null}
          <Sample preview={preview} />
          {holdsNames(preview.columns) ? (
            <Findings result={preview} />
          ) : (
            <Banner tone="warning" message={t("errors.no_name_column")} />
          )}
          <ColumnMatch columns={preview.columns} fields={choices.columns} onCorrect={correct} />
        </>
      ) : null}
    </Screen>
  );
};

export default Preview;
