import { useCallback, useEffect, useRef, useState } from "react";
import { FlatList } from "react-native";

import { Calendar, Column, IconButton, Row, Text } from "../../../components";
import { useI18n, useOverlays } from "../../../hooks";
import DayTile from "./DayTile";
import { DAY_STRIDE, styles } from "./styles";

const MOSTLY_IN_VIEW = { itemVisiblePercentThreshold: 60 };
const DAYS_BEFORE_CHOSEN = 2;

const layoutOf = (_days, index) => ({ index, length: DAY_STRIDE, offset: index * DAY_STRIDE });

/** The bookable days side by side, and a calendar for jumping far ahead. */
const DayStrip = ({ days, date, onPick }) => {
  const { t, format } = useI18n();
  const { sheet } = useOverlays();
  const list = useRef(null);
  const [isMeasured, setIsMeasured] = useState(false);
  const [inView, setInView] = useState([]);
  const noteInView = useCallback(({ viewableItems }) => setInView(viewableItems.map(({ key }) => key)), []);

  const index = days.findIndex((day) => day.date === date);
  const offset = Math.max(0, index - DAYS_BEFORE_CHOSEN) * DAY_STRIDE;
  useEffect(() => {
    // A phone cannot scroll a list that it has not yet measured.
    if (isMeasured) list.current.scrollToOffset({ offset });
  }, [isMeasured, offset]);

  const pickFromCalendar = async () => {
    const [first, last] = [days[0].date, days.at(-1).date];
    const picked = await sheet(t("book.chooseDate"), (answer) => (
      <Calendar value={date} today={first} first={first} last={last} onPick={answer} />
    ));
    if (picked) onPick(picked);
  };

  const months = new Set((inView.length > 0 ? inView : [date]).map((shown) => format.month(shown)));
  return (
    <Column gap={0} style={styles.strip}>
      <Row spread>
        <Text role="heading" aria-level={2} variant="overline">
          {[...months].join(" – ")}
        </Text>
        <IconButton icon="calendar-outline" label={t("book.chooseDate")} onPress={pickFromCalendar} />
      </Row>
      <FlatList
        ref={list}
        horizontal
        data={days}
        keyExtractor={(day) => day.date}
        renderItem={({ item }) => (
          <DayTile day={item} selected={item.date === date} onPress={() => onPick(item.date)} />
        )}
        getItemLayout={layoutOf}
        onContentSizeChange={() => setIsMeasured(true)}
        viewabilityConfig={MOSTLY_IN_VIEW}
        onViewableItemsChanged={noteInView}
        initialNumToRender={15}
        windowSize={5}
        showsHorizontalScrollIndicator={false}
        style={styles.days}
        contentContainerStyle={styles.daysContent}
      />
    </Column>
  );
};

export default DayStrip;
