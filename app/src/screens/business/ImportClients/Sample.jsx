import { displayPhone } from "@citrine/core/contact";

import { Avatar, ListRow, Section, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

const Sample = ({ preview: { sample, added, skipped } }) => {
  const { t, format } = useI18n();
  const count = added + skipped;
  return (
    <Section
      title={t("clientImport.sample")}
      aside={t("clientImport.rowCount", { count, number: format.number(count) })}
    >
      {sample.map(({ row, name, phone, email, notes }) => (
        <ListRow
          key={row}
          leading={<Avatar name={name} size={36} />}
          title={name}
          detail={joinDetails(phone && displayPhone(phone), email)}
        >
          {notes ? (
            <Text variant="small" lines={1}>
              {notes}
            </Text>
          ) : null}
        </ListRow>
      ))}
    </Section>
  );
};

export default Sample;
