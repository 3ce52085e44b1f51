import { useAffectedBookingsInfiniteQuery } from "../../../api/team";
import { Banner, EmptyState, PagedList, Screen, Skeleton } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import AffectedCard from "./AffectedCard";
import ShareOutButton from "./ShareOutButton";

const AffectedBookings = ({ navigation }) => {
  const { t } = useI18n();
  const query = useAffectedBookingsInfiniteQuery(useWorkplace().businessId);
  const pages = query.currentData?.pages ?? [];
  const count = pages[0]?.total ?? 0;
  const coverable = pages.flatMap(({ items }) => items).filter(({ freeColleagues }) => freeColleagues.length > 0);

  const allSettled = (
    <EmptyState
      icon="checkmark-done-outline"
      tone="success"
      title={t("affected.none")}
      message={t("affected.noneHint")}
      action={{ title: t("agenda.backToAgenda"), onPress: () => navigation.popTo("Home", { screen: "Agenda" }) }}
    />
  );

  return (
    <Screen
      title={t("affected.title")}
      subtitle={count > 0 && t("affected.count", { count })}
      footer={coverable.length > 1 && <ShareOutButton bookings={coverable} />}
      scroll={false}
    >
      <PagedList
        query={query}
        header={count > 0 && <Banner message={t("affected.stillBooked")} />}
        renderItem={(booking) => <AffectedCard booking={booking} />}
        // The list from before the change may still be in hand.
        empty={query.isFetching ? <Skeleton /> : allSettled}
      />
    </Screen>
  );
};

export default AffectedBookings;
