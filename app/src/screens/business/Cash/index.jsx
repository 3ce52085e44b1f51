import { ListRow, Loaded, NotificationsButton, Screen, Section, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import ExportRow from "../Export/ExportRow";
import AddEntryButton from "./AddEntryButton";
import AwaitingBanner from "./AwaitingBanner";
import DayBook from "./DayBook";
import { useCashDay } from "./useCashDay";

const Cash = ({ navigation }) => {
  const { t } = useI18n();
  const today = useCashDay(useWorkplace());

  return (
    <Screen
      title={t("tabs.Cash")}
      actions={
        <>
          <NotificationsButton />
          <AddEntryButton day={today.currentData} />
        </>
      }
    >
      <Loaded query={today}>
        {(day) => (
          <DayBook day={day}>
            <AwaitingBanner day={day} />
          </DayBook>
        )}
      </Loaded>
      <Section>
        <ListRow
          icon="bar-chart-outline"
          title={t("insights.title")}
          detail={t("insights.summary")}
          onPress={() => navigation.navigate("Insights")}
        />
        <ListRow
          icon="calendar-outline"
          title={t("cash.past.title")}
          onPress={() => navigation.navigate("PastCashDays")}
        />
        <ExportRow dataset="cash" />
      </Section>
      <Text variant="small" centered>
        {t("cash.notATill")}
      </Text>
    </Screen>
  );
};

export default Cash;
