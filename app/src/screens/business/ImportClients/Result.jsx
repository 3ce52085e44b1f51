import { EmptyState } from "../../../components";
import { useI18n } from "../../../hooks";
import Findings from "./Findings";

const Result = ({ result }) => {
  const { t, format } = useI18n();
  return (
    <>
      <EmptyState
        icon="checkmark"
        tone="success"
        title={t("clientImport.added", { count: result.added, number: format.number(result.added) })}
        message={t("clientImport.ready")}
      />
      <Findings result={result} />
    </>
  );
};

export default Result;
