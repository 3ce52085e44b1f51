import { useCallback, useState } from "react";

import { ChipRow, IconButton, PagedList, Screen, SearchBox, Skeleton } from "../../../components";
import { useDebounced, useI18n, useOverlays } from "../../../hooks";
import AreaChip from "./AreaChip";
import AreaPicker from "./AreaPicker";
import BusinessCard from "./BusinessCard";
import CategoryChips from "./CategoryChips";
import DayChips from "./DayChips";
import NoResults from "./NoResults";
import ResultsMap from "./ResultsMap";
import { useNearby } from "./useNearby";
import { useSearchArea } from "./useSearchArea";

const NO_FILTERS = { text: "", category: undefined, date: undefined };

const Discover = () => {
  const { t } = useI18n();
  const { sheet } = useOverlays();
  const area = useSearchArea();
  const [{ text, category, date }, setFilters] = useState(NO_FILTERS);
  const [selectedId, setSelectedId] = useState();
  const q = useDebounced(text.trim()) || undefined;
  const freeOn = date >= area.today ? date : undefined;
  const { query, businesses } = useNearby(area, { q, category, freeOn });

  const filterBy = (name) => (value) => setFilters((filters) => ({ ...filters, [name]: value }));
  const chooseArea = async () => {
    const changes = await sheet(t("discover.where"), (answer) => (
      <AreaPicker radiusKm={area.radiusKm} onPick={answer} />
    ));
    if (changes) area.change(changes);
  };

  // The chosen pin's card comes up to sit under the map.
  const isSelected = ({ id }) => id === selectedId;
  const items = [...businesses].sort((first, second) => isSelected(second) - isSelected(first));
  const isWaiting = area.point ? !query.currentData : area.isLocating;
  const hasSettled = Boolean(query.data) || query.isError;
  const refetch = area.point ? query.refetch : () => area.change({ place: null });

  const renderBusiness = useCallback(
    (business) => <BusinessCard business={business} selected={business.id === selectedId} />,
    [selectedId],
  );

  const header = (
    <>
      <ChipRow>
        <AreaChip area={area} onPress={chooseArea} />
        <CategoryChips value={category} onChange={filterBy("category")} />
      </ChipRow>
      <ResultsMap
        hidden={!area.point || (hasSettled && items.length === 0)}
        area={area}
        businesses={businesses}
        selectedId={selectedId}
        onSelect={setSelectedId}
      />
      <DayChips value={freeOn} today={area.today} onChange={filterBy("date")} />
    </>
  );
  const noResults = (
    <NoResults
      area={area}
      onChooseArea={chooseArea}
      onClearFilters={q || category || freeOn ? () => setFilters(NO_FILTERS) : undefined}
    />
  );

  return (
    <Screen
      title={t("tabs.Discover")}
      actions={<IconButton onDark icon="options-outline" label={t("discover.where")} onPress={chooseArea} />}
      belowTitle={<SearchBox label={t("discover.search")} value={text} onChange={filterBy("text")} />}
      scroll={false}
    >
      <PagedList
        query={{ ...query, refetch, currentData: isWaiting ? undefined : { items } }}
        header={header}
        renderItem={renderBusiness}
        initialNumToRender={5}
        empty={query.hasNextPage && !query.isError ? <Skeleton /> : noResults}
        keyboardDismissMode="on-drag"
      />
    </Screen>
  );
};

export default Discover;
