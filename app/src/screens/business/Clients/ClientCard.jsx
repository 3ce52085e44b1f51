import { displayPhone } from "@citrine/core/contact";
import { dateIn } from "@citrine/core/time";

import { Avatar, ListCard, Text } from "../../../components";
import { useI18n, useWorkplace } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";

const yearOf = (date) => date.slice(0, 4);

const ClientCard = ({ client, today, onPress }) => {
  const { t, format } = useI18n();
  const { currency, timezone } = useWorkplace();
  const { name, phone, email, visitCount, noShowCount, lastVisitAt } = client;

  const lastVisit = (date) => {
    const nearby = format.nearbyDay(date, today);
    if (nearby) return t("clients.lastNearby", { day: nearby });
    return t("clients.lastOn", {
      date: yearOf(date) === yearOf(today) ? preventLineBreaks(format.shortDate(date)) : format.fullDate(date),
    });
  };
  const contact = phone ? displayPhone(phone) : email;
  const visits = t("clients.visits", { count: visitCount });

  return (
    <ListCard
      leading={<Avatar name={name} />}
      title={name}
      detail={joinDetails(
        lastVisitAt ? visits : (contact ?? visits),
        noShowCount > 0
          ? preventLineBreaks(t("clients.noShows", { count: noShowCount }))
          : lastVisitAt && lastVisit(dateIn(timezone, lastVisitAt)),
      )}
      trailing={lastVisitAt ? <Text variant="money">{format.money(client.totalSpent, currency)}</Text> : null}
      onPress={onPress}
    />
  );
};

export default ClientCard;
