import { LIMITS } from "@citrine/core/limits";
import { useState } from "react";

import { Button, Screen } from "../../../components";
import { useAction, useGateways, useI18n } from "../../../hooks";
import Introduction from "./Introduction";
import Preview from "./Preview";
import Result from "./Result";

const ImportClients = ({ navigation }) => {
  const { t } = useI18n();
  const { files } = useGateways();
  const [file, setFile] = useState(null);
  const [result, setResult] = useState(null);
  const [pickFile] = useAction(async () => setFile((await files.pick({ mostBytes: LIMITS.importBytes })) ?? file));

  const frame = (step) => ({ title: t("clientImport.title"), progress: { step, steps: 3 }, narrow: true });

  if (result) {
    return (
      <Screen {...frame(3)} footer={<Button title={t("clientImport.finish")} onPress={navigation.goBack} />}>
        <Result result={result} />
      </Screen>
    );
  }
  if (file) return <Preview key={file.uri} frame={frame(2)} file={file} onOtherFile={pickFile} onDone={setResult} />;
  return (
    <Screen
      {...frame(1)}
      footer={<Button icon="folder-open-outline" title={t("clientImport.choose")} onPress={pickFile} />}
    >
      <Introduction />
    </Screen>
  );
};

export default ImportClients;
