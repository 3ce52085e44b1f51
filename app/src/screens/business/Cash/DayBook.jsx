import { useNavigation } from "@react-navigation/native";

import { Banner, Button, Column, Grid } from "../../../components";
import { useI18n, useIsOnline, useIsTablet } from "../../../hooks";
import CashPanel from "./CashPanel";
import Closings from "./Closings";
import Entries from "./Entries";
import MethodTotals from "./MethodTotals";
import { useReopen } from "./useReopen";

/** A day's page of the cash book. `children` go under its totals. */
const DayBook = ({ day, children }) => {
  const { t } = useI18n();
  const navigation = useNavigation();
  const isOnline = useIsOnline();
  const isTablet = useIsTablet();
  const [askToReopen, reopening] = useReopen(day);

  const closeOrReopen = day.closed
    ? { icon: "lock-open-outline", title: t("cash.reopen.action"), busy: reopening, onPress: askToReopen }
    : {
        icon: "lock-closed-outline",
        title: t("cash.close.action"),
        onPress: () => navigation.navigate("CloseCashDay", { dayKey: day.dayKey }),
      };

  return (
    <Grid columns={isTablet ? 2 : 1}>
      <Column>
        {isOnline ? null : <Banner icon="cloud-offline-outline" message={t("cash.offline")} />}
        <CashPanel day={day} />
        <MethodTotals day={day} />
        {children}
      </Column>
      <Column>
        <Closings day={day} />
        <Entries day={day} />
        <Button variant="outline" disabled={!isOnline} {...closeOrReopen} />
      </Column>
    </Grid>
  );
};

export default DayBook;
