import { Banner, Button } from "../../../components";
import { useI18n } from "../../../hooks";

const ABOUT_THE_FILE = [400, 413, 415];

const Refusal = ({ error, onRetry }) => {
  const { t, wordError, wordFieldError } = useI18n();
  const where = error.fields?.file;
  return (
    <>
      <Banner
        tone="danger"
        title={t("clientImport.unread")}
        message={where ? `${wordError(error)} ${wordFieldError(where)}` : wordError(error)}
      />
      {ABOUT_THE_FILE.includes(error.status) ? null : (
        <Button variant="outline" icon="refresh" title={t("common.retry")} onPress={onRetry} />
      )}
    </>
  );
};

export default Refusal;
