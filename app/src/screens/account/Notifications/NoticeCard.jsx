import { capitalise } from "@citrine/core/format";
import { useDispatch } from "react-redux";

import { Card, Column, Icon, IconDisc, Pill, Row, Text } from "../../../components";
import { useI18n, useTimeAgo } from "../../../hooks";
import { hasTargetScreen, markAsRead, openNotice } from "../../../notifications/openNotice";
import { colors } from "../../../theme";
import { getNoticeIcon } from "./noticeIcons";
import { styles } from "./styles";

const NoticeCard = ({ notice }) => {
  const { t } = useI18n();
  const dispatch = useDispatch();
  const timeAgo = useTimeAgo(notice.createdAt);
  const { title, body, read } = notice;
  const hasTarget = hasTargetScreen(notice);

  return (
    <Card edge style={styles.card} onPress={() => dispatch(hasTarget ? openNotice(notice) : markAsRead(notice))}>
      <Row>
        <IconDisc size={44} {...getNoticeIcon(notice)} />
        <Column fill gap={3}>
          <Text variant="heading" color={read ? colors.muted : undefined}>
            {title}
          </Text>
          <Text variant={read ? "muted" : "body"}>{body}</Text>
          <Row wrap rowGap={3}>
            {read ? null : <Pill tone="info" icon="ellipse" title={t("notifications.unread")} />}
            <Text variant="small">{capitalise(timeAgo)}</Text>
          </Row>
        </Column>
        {hasTarget ? <Icon name="chevron-forward" size={18} color={colors.muted} /> : null}
      </Row>
    </Card>
  );
};

export default NoticeCard;
