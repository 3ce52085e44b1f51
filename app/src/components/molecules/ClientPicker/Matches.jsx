import { displayPhone } from "@citrine/core/contact";

import { useClientsInfiniteQuery } from "../../../api/clients";
import { useI18n, useWorkplace } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";
import { preventLineBreaks } from "../../../utils/preventLineBreaks";
import Avatar from "../../atoms/Avatar/Avatar";
import Button from "../../atoms/Button/Button";
import EmptyState from "../EmptyState/EmptyState";
import ListRow from "../ListRow/ListRow";
import Loaded from "../Loaded/Loaded";
import Section from "../Section/Section";

const Matches = ({ q, exceptId, onPick }) => {
  const { t } = useI18n();
  const query = useClientsInfiniteQuery({ businessId: useWorkplace().businessId, q });

  const list = ({ pages }) => {
    const clients = pages.flatMap(({ items }) => items).filter(({ id }) => id !== exceptId);
    if (clients.length === 0) {
      return <EmptyState icon="people-outline" title={t(q || exceptId ? "clients.noMatch" : "clients.none")} />;
    }
    return (
      <Section>
        {clients.map((client) => (
          <ListRow
            key={client.id}
            leading={<Avatar name={client.name} size={36} />}
            title={client.name}
            detail={joinDetails(
              client.phone ? displayPhone(client.phone) : client.email,
              preventLineBreaks(t("clients.visits", { count: client.visitCount })),
              client.noShowCount > 0 && preventLineBreaks(t("clients.noShows", { count: client.noShowCount })),
            )}
            onPress={() => onPick(client)}
          />
        ))}
        {query.hasNextPage ? (
          <Button variant="link" title={t("clients.more")} busy={query.isFetching} onPress={query.fetchNextPage} />
        ) : null}
      </Section>
    );
  };

  return <Loaded query={query}>{list}</Loaded>;
};

export default Matches;
