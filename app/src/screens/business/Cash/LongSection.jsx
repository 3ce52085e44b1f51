import { useState } from "react";

import { Button, Section } from "../../../components";
import { useI18n } from "../../../hooks";

const SHOWN_AT_FIRST = 10;
const SHOWN_PER_TAP = 50;

/** A Section that draws a busy day's rows a part at a time, which also keeps what follows it within reach. */
const LongSection = ({ title, items, renderRow }) => {
  const { t } = useI18n();
  const [shown, setShown] = useState(SHOWN_AT_FIRST);
  return (
    <Section title={title}>
      {items.slice(0, shown).map(renderRow)}
      {items.length > shown ? (
        <Button variant="link" title={t("cash.showMore")} onPress={() => setShown(shown + SHOWN_PER_TAP)} />
      ) : null}
    </Section>
  );
};

export default LongSection;
