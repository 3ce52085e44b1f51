import { useNavigation } from "@react-navigation/native";

import { Column, EmptyState, Grid } from "../../../components";
import { useI18n, useIsTablet } from "../../../hooks";
import { space } from "../../../theme";
import ClientsSection from "./ClientsSection";
import IncomeBreakdown from "./IncomeBreakdown";
import IncomeCard from "./IncomeCard";
import NoShowsSection from "./NoShowsSection";
import OccupancySection from "./OccupancySection";
import PostsSection from "./PostsSection";

const hasActivity = ({ income, occupancy, visits, posts }) =>
  income.byDay.some(({ amount }) => Number(amount) > 0) ||
  [occupancy.bookedMin, visits.completedCount, visits.noShowCount, posts.length].some((count) => count > 0);

const Report = ({ insights, today }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isTablet = useIsTablet();

  if (!hasActivity(insights.current) && !hasActivity(insights.previous)) {
    return (
      <EmptyState
        icon="bar-chart-outline"
        title={t("insights.empty.title")}
        message={t("insights.empty.message")}
        action={{ title: t("cash.awaiting.done"), variant: "outline", onPress: navigation.goBack }}
      />
    );
  }

  return (
    <Grid columns={isTablet ? 2 : 1} gap={space.card}>
      <Column gap={space.card}>
        <IncomeCard {...insights} today={today} />
        <IncomeBreakdown {...insights} grouping="byService" />
        <IncomeBreakdown {...insights} grouping="byMember" />
      </Column>
      <Column gap={space.card}>
        <OccupancySection {...insights} />
        <ClientsSection {...insights} />
        <NoShowsSection {...insights} />
        <PostsSection {...insights} />
      </Column>
    </Grid>
  );
};

export default Report;
