import { calendarsOf } from "@citrine/core/agenda";
import { toIso } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";
import { useCallback, useMemo } from "react";

import { useI18n, useNow, useWorkplace } from "../../../hooks";
import { columnOf, openingInstant } from "./dayPlan";
import TimeGrid from "./grid/TimeGrid";
import MemberHeading from "./MemberHeading";

/** One day, with a column for each member of the team. */
const DayGrid = ({ agenda, span, loading, onOpen }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const { isOwner, timezone } = useWorkplace();
  const now = useNow();

  const columns = useMemo(
    () =>
      calendarsOf(agenda).map((member) => ({
        ...columnOf(member, timezone, span),
        key: member.id,
        title: member.name || t("common.deletedUser"),
        bookable: isOwner && !member.removed,
        member,
      })),
    [agenda, isOwner, span, t, timezone],
  );

  const book = useCallback(
    ({ member }, start) => navigation.navigate("ManualBooking", { staffId: member.id, start: toIso(start) }),
    [navigation],
  );

  return (
    <TimeGrid
      span={span}
      timezone={timezone}
      now={now}
      columns={columns}
      opensAt={openingInstant({ agenda, timezone, span }, now)}
      loading={loading}
      renderHeading={({ title, member }) => <MemberHeading title={title} member={member} />}
      onOpen={onOpen}
      onPickTime={book}
    />
  );
};

export default DayGrid;
