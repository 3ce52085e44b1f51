import { Button, Column, Row, Text } from "../../../components";
import { useI18n } from "../../../hooks";

/** What has been chosen on a step, beside the way on. */
const ContinueBar = ({ title, detail, onPress }) => {
  const { t } = useI18n();
  return (
    <Row>
      <Column fill gap={0} aria-live="polite">
        <Text variant="strong">{title}</Text>
        <Text variant="small">{detail}</Text>
      </Column>
      <Button fill title={t("common.continue")} onPress={onPress} />
    </Row>
  );
};

export default ContinueBar;
