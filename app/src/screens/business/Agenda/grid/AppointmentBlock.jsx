import { heldSpanOf } from "@citrine/core/agenda";
import { visitName } from "@citrine/core/appointments";
import { spanOf } from "@citrine/core/hours";
import { memo } from "react";
import { useWindowDimensions, View } from "react-native";

import { Icon, Row, Text, Touchable } from "../../../../components";
import { useI18n } from "../../../../hooks";
import { tones } from "../../../../theme";
import { STATUS_LOOKS } from "../../../../theme/looks";
import { frameOf } from "./geometry";
import { BLOCK_PADDING, LINE_HEIGHT, styles } from "./styles";

const LARGEST_TEXT = 1.3;
const NEEDS_A_WORD = { pending: "agenda.toApprove", no_show: "common.status.no_show" };

const Line = (props) => <Text variant="small" lines={1} maxFontSizeMultiplier={LARGEST_TEXT} {...props} />;

/** A visit with as many lines as its height holds, and its clean-up time under it. */
const AppointmentBlock = ({ appointment, origin, onOpen }) => {
  const { t, format, wordClient } = useI18n();
  const lineHeight = LINE_HEIGHT * Math.min(useWindowDimensions().fontScale, LARGEST_TEXT);
  const { status, lines, note, timezone } = appointment;
  const { tone, icon } = STATUS_LOOKS[status];
  const { ink, ground } = tones[tone];

  const held = frameOf(heldSpanOf(appointment), origin);
  const height = Math.max(frameOf(spanOf(appointment), origin).height, lineHeight + 2 * BLOCK_PADDING);
  const cleanUpHeight = held.height - height;

  const [client, service, time] = [wordClient(appointment), visitName(lines), format.timeRange(appointment, timezone)];
  const details = [NEEDS_A_WORD[status] && t(NEEDS_A_WORD[status]), service, time].filter(Boolean);
  const roomForDetails = Math.max(Math.floor((height - 2 * BLOCK_PADDING) / lineHeight) - 1, 0);

  return (
    <Touchable
      label={[client, service, time, t(`common.status.${status}`)].join(", ")}
      onPress={() => onOpen(appointment)}
      style={[styles.block, { top: held.top }]}
    >
      <View style={[styles.visit, { height: height - 1, backgroundColor: ground, borderLeftColor: ink }]}>
        <Row gap={3}>
          <Icon name={icon} size={12} color={ink} />
          <Line variant="label" color={ink}>
            {client}
          </Line>
          {note ? <Icon name="chatbox-ellipses-outline" size={12} color={ink} /> : null}
        </Row>
        {details.slice(0, roomForDetails).map((detail, index) => (
          <Line key={index} color={ink}>
            {detail}
          </Line>
        ))}
      </View>
      {cleanUpHeight > 0 ? (
        <View style={[styles.cleanUp, { height: cleanUpHeight }]}>
          {cleanUpHeight >= lineHeight - 1 ? <Line>{t("agenda.cleanUp")}</Line> : null}
        </View>
      ) : null}
    </Touchable>
  );
};

export default memo(AppointmentBlock);
