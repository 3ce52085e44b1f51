import { ListRow, Section } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import FoundRows from "./FoundRows";

const ROWS_NAMED = 5;

const Reasons = ({ title, icon, tone, rows }) => {
  const { t, format } = useI18n();
  const { sheet } = useOverlays();
  const codes = [...new Set(rows.map(({ code }) => code))];

  return (
    <Section title={title} aside={format.number(rows.length)}>
      {codes.map((code) => {
        const reason = t(`clientImport.reasons.${code}`);
        const found = rows.filter((row) => row.code === code);
        const named = found.slice(0, ROWS_NAMED).map(({ row }) => row);
        const numbers = named.join(", ") + (found.length > named.length ? "…" : "");
        return (
          <ListRow
            key={code}
            icon={icon}
            tone={tone}
            title={reason}
            detail={t("clientImport.rows", { count: found.length, numbers })}
            onPress={() => sheet(reason, () => <FoundRows rows={found} />)}
          />
        );
      })}
    </Section>
  );
};

/** The rows that were skipped or taken in part, by reason. */
const Findings = ({ result: { skippedRows, warnings } }) => {
  const { t } = useI18n();
  return (
    <>
      <Reasons title={t("clientImport.toCheck")} icon="warning-outline" tone="warning" rows={warnings} />
      <Reasons title={t("clientImport.skipped")} icon="remove-circle-outline" rows={skippedRows} />
    </>
  );
};

export default Findings;
