import { useState } from "react";

import { Button, ListRow, Section } from "../../../components";
import { useI18n } from "../../../hooks";

const AT_ONCE = 50;

const FoundRows = ({ rows }) => {
  const { t } = useI18n();
  const [shown, setShown] = useState(AT_ONCE);
  return (
    <Section>
      {rows.slice(0, shown).map(({ row, value }, index) => (
        <ListRow key={index} title={t("clientImport.rows", { count: 1, numbers: row })} detail={value} />
      ))}
      {rows.length > shown ? (
        <Button variant="link" title={t("clients.more")} onPress={() => setShown(shown + AT_ONCE)} />
      ) : null}
    </Section>
  );
};

export default FoundRows;
