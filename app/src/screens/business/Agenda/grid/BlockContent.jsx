import { visitName } from "@citrine/core/appointments";

import { Icon, Row } from "../../../../components";
import { useI18n } from "../../../../hooks";
import { tones } from "../../../../theme";
import { STATUS_LOOKS } from "../../../../theme/looks";
import BlockLine from "./BlockLine";

const STATUS_LABEL_KEYS = { pending: "agenda.toApprove", no_show: "common.status.no_show" };

/** At most `lineCount` lines about a visit. `isCompact` gives each word of the name a line, and puts icons last. */
const BlockContent = ({ appointment, lineCount, isCompact }) => {
  const { t, format, wordClient } = useI18n();
  const { status, lines, note, series, timezone } = appointment;
  const { tone, icon } = STATUS_LOOKS[status];
  const color = tones[tone].ink;
  const renderIcon = (name) => <Icon name={name} size={12} color={color} />;

  if (isCompact) {
    const words = wordClient(appointment)
      .split(" ")
      .slice(0, lineCount > 2 ? 2 : 1);
    return (
      <>
        {words.map((word, index) => (
          <BlockLine key={index} variant={index === 0 ? "label" : "small"} color={color} ellipsizeMode="clip">
            {word}
          </BlockLine>
        ))}
        {lineCount > 1 ? (
          <Row gap={3}>
            {renderIcon(icon)}
            {series ? renderIcon("repeat") : null}
          </Row>
        ) : null}
      </>
    );
  }

  const statusLabel = STATUS_LABEL_KEYS[status] && t(STATUS_LABEL_KEYS[status]);
  const details = [statusLabel, visitName(lines), format.timeRange(appointment, timezone)].filter(Boolean);
  const title = (
    <BlockLine variant="label" color={color}>
      {renderIcon(icon)} {wordClient(appointment)}
    </BlockLine>
  );
  return (
    <>
      {note || series ? (
        <Row gap={3}>
          {title}
          {note ? renderIcon("chatbox-ellipses-outline") : null}
          {series ? renderIcon("repeat") : null}
        </Row>
      ) : (
        title
      )}
      {details.slice(0, lineCount - 1).map((detail, index) => (
        <BlockLine key={index} color={color}>
          {detail}
        </BlockLine>
      ))}
    </>
  );
};

export default BlockContent;
