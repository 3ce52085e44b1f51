import { visitName } from "@citrine/core/appointments";
import { capitalise } from "@citrine/core/format";
import { useNavigation } from "@react-navigation/native";

import { useLeaveWaitlistMutation } from "../../../api/waitlist";
import { Avatar, Column, IconButton, ListRow, Row, Text } from "../../../components";
import { useAction, useI18n, useIsOnline, useOverlays } from "../../../hooks";
import { styles } from "./styles";

const WaitlistRow = ({ entry }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const { confirm } = useOverlays();
  const isOnline = useIsOnline();
  const [leaveWaitlist] = useLeaveWaitlistMutation();
  const { business, businessId, serviceId, extraServiceIds, staffId, staffName, date } = entry;
  const service = visitName(entry.lines);
  const labels = { business: business.name, day: format.day(date) };

  const [confirmLeave, isLeaving] = useAction(async () => {
    const isConfirmed = await confirm({
      icon: "notifications-off-outline",
      title: t("waitlist.leaveTitle"),
      message: t("waitlist.leaveMessage", labels),
      yes: t("waitlist.leaveYes"),
      no: t("waitlist.leaveNo"),
    });
    if (isConfirmed) await leaveWaitlist(entry.id).unwrap();
  });

  return (
    <Row gap={0} style={styles.waitlistRow}>
      <Column fill>
        <ListRow
          leading={<Avatar name={business.name} url={business.pictureUrl} size={48} square />}
          title={capitalise(format.day(date))}
          chevron={false}
          onPress={() => navigation.navigate("Book", { businessId, serviceId, extraServiceIds, staffId, date })}
        >
          <Text lines={1}>{business.name}</Text>
          <Text variant="small" lines={2}>
            {staffName ? t("bookings.serviceWith", { service, name: staffName }) : service}
          </Text>
        </ListRow>
      </Column>
      <IconButton
        icon="close"
        label={t("waitlist.leaveEntry", labels)}
        disabled={isLeaving || !isOnline}
        onPress={confirmLeave}
      />
    </Row>
  );
};

export default WaitlistRow;
