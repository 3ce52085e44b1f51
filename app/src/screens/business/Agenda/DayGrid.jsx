import { calendarsOf } from "@citrine/core/agenda";
import { useMemo } from "react";

import { useI18n, useNow, useWorkplace } from "../../../hooks";
import { columnOf, openingInstant } from "./dayPlan";
import TimeGrid from "./grid/TimeGrid";
import MemberHeading from "./MemberHeading";
import { useGridActions } from "./useGridActions";

/** One day, with a column for each member of the team. */
const DayGrid = ({ agenda, span, loading, onOpenWeek }) => {
  const { t } = useI18n();
  const { isOwner, timezone } = useWorkplace();
  const now = useNow();
  const actions = useGridActions();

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

  return (
    <TimeGrid
      span={span}
      timezone={timezone}
      now={now}
      columns={columns}
      opensAt={openingInstant({ agenda, timezone, span }, now)}
      loading={loading}
      renderHeading={({ title, member }) => (
        <MemberHeading title={title} member={member} onPress={() => onOpenWeek(member.id)} />
      )}
      {...actions}
    />
  );
};

export default DayGrid;
