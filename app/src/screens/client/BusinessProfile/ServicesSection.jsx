import { useState } from "react";

import { Button, ListRow, Section, Text } from "../../../components";
import { useI18n } from "../../../hooks";
import { joinDetails } from "../../../utils/joinDetails";

// A long menu would push the rest of the profile out of reach.
const SHOWN_AT_FIRST = 6;

const ServicesSection = ({ services, bookableIds, onBook }) => {
  const { t, format } = useI18n();
  const [showsAll, setShowsAll] = useState(false);
  const menu = services.filter(({ active }) => active);
  const shown = showsAll || menu.length <= SHOWN_AT_FIRST + 1 ? menu : menu.slice(0, SHOWN_AT_FIRST);

  const renderService = ({ id, name, durationMin, price, currency }) => {
    const isBookable = bookableIds.includes(id);
    return (
      <ListRow
        key={id}
        title={name}
        detail={joinDetails(format.duration(durationMin), !isBookable && t("businessProfile.callToBook"))}
        trailing={<Text variant="money">{format.money(price, currency)}</Text>}
        onPress={isBookable ? () => onBook(id) : undefined}
      />
    );
  };

  return (
    <Section title={t("businessProfile.services")}>
      {shown.map(renderService)}
      {menu.length === 0 ? <ListRow icon="pricetags-outline" title={t("businessProfile.noServices")} /> : null}
      {shown === menu ? null : (
        <Button
          variant="link"
          title={t("businessProfile.allServices", { number: menu.length })}
          onPress={() => setShowsAll(true)}
        />
      )}
    </Section>
  );
};

export default ServicesSection;
