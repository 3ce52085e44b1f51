import { useState } from "react";

import { useBusinessQuery } from "../../../api/businesses";
import { Screen, Segments } from "../../../components";
import { useI18n } from "../../../hooks";
import BlockedList from "./BlockedList";
import FollowerList from "./FollowerList";
import RequestList from "./RequestList";

const LISTS = { active: FollowerList, pending: RequestList, blocked: BlockedList };

// `businessId` comes from the route, because a notice can open this screen from the owner's client side.
const Followers = ({ route, initialList = "active" }) => {
  const { businessId } = route.params;
  const { t, format } = useI18n();
  const [listName, setListName] = useState(initialList);
  const business = useBusinessQuery(businessId).currentData;
  const requestCount = business?.followRequestCount;
  const List = LISTS[listName];

  const options = [
    { value: "active", title: t("followers.title") },
    {
      value: "pending",
      title: requestCount
        ? t("followers.requests.tabWithCount", { number: format.number(requestCount) })
        : t("followers.requests.tab"),
    },
    { value: "blocked", title: t("followers.blocked.tab") },
  ];

  return (
    <Screen
      title={t("followers.title")}
      subtitle={business?.name}
      belowTitle={<Segments options={options} value={listName} onChange={setListName} />}
      scroll={false}
    >
      <List businessId={businessId} />
    </Screen>
  );
};

export default Followers;
