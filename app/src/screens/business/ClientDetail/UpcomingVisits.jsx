import { Button, Grid, Text } from "../../../components";
import { useI18n, useIsTablet } from "../../../hooks";
import VisitCard from "./VisitCard";

const UpcomingVisits = ({ query: { currentData, hasNextPage, isFetching, fetchNextPage } }) => {
  const { t } = useI18n();
  const isTablet = useIsTablet();
  const visits = currentData.pages.flatMap(({ items }) => items);

  if (visits.length === 0) return null;
  return (
    <>
      <Text role="heading" aria-level={2} variant="overline">
        {t("clients.upcoming")}
      </Text>
      <Grid columns={isTablet ? 2 : 1}>
        {visits.map((visit) => (
          <VisitCard key={visit.id} visit={visit} />
        ))}
      </Grid>
      {hasNextPage ? (
        <Button variant="link" title={t("clients.more")} busy={isFetching} onPress={() => fetchNextPage()} />
      ) : null}
    </>
  );
};

export default UpcomingVisits;
