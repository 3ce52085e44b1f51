import { dateIn } from "@citrine/core/time";
import { useNavigation } from "@react-navigation/native";

import { Pill, Touchable } from "../../../components";
import { useI18n, useToday } from "../../../hooks";
import { styles } from "./styles";

const FreeTime = ({ business: { id, timezone, nextFreeAt, matchedService } }) => {
  const { t, format } = useI18n();
  const navigation = useNavigation();
  const date = dateIn(timezone, nextFreeAt);
  const day = format.nearbyDay(date, useToday(timezone)) ?? format.shortDay(date);
  const book = () => navigation.navigate("Book", { businessId: id, serviceId: matchedService?.id, date });

  return (
    <Touchable onPress={book} style={styles.freeTime}>
      <Pill
        tone="success"
        icon="time-outline"
        title={t("discover.freeAt", { day, time: format.time(nextFreeAt, timezone) })}
      />
    </Touchable>
  );
};

export default FreeTime;
