import { useCallback, useMemo, useState } from "react";
import { ActivityIndicator, FlatList, View } from "react-native";

import { useAction, useI18n, useIsTablet } from "../../../hooks";
import { colors, space } from "../../../theme";
import Button from "../../atoms/Button/Button";
import Column from "../../atoms/Column/Column";
import Skeleton from "../../atoms/Skeleton/Skeleton";
import Loaded from "../Loaded/Loaded";
import { styles } from "./styles";

// In viewport heights. Every mounted row slows each tab switch, so a list mounts few until it is scrolled.
const INITIAL_WINDOW_SIZE = 2;
const SCROLLING_WINDOW_SIZE = 7;

/**
 * The `items` of a query, infinite or not, as the body of a `<Screen scroll={false}>`. It draws only what is near the
 * screen, pulls to refresh, and takes two columns on a tablet. `empty` shows when there are no items.
 * While `renderItem` keeps its identity, a refetch or a new page does not re-render the unchanged rows.
 */
const PagedList = ({
  query,
  renderItem,
  header,
  empty,
  skeletonShape,
  columns,
  gap = space.gap,
  keyOf = ({ id }) => id,
  onScroll,
  ...list
}) => {
  const { t } = useI18n();
  const usualColumns = useIsTablet() ? 2 : 1;
  const columnCount = columns ?? usualColumns;
  const { currentData: data, hasNextPage, isFetching, isError, fetchNextPage } = query;
  const items = useMemo(() => (data ? (data.pages ?? [data]).flatMap((page) => page.items) : []), [data]);
  const [refresh, refreshing] = useAction(() => query.refetch());
  const [windowSize, setWindowSize] = useState(INITIAL_WINDOW_SIZE);
  const spaced = { padding: gap / 2 };
  const renderCell = useCallback(
    ({ item }) => <View style={{ padding: gap / 2, width: `${100 / columnCount}%` }}>{renderItem(item)}</View>,
    [columnCount, gap, renderItem],
  );

  // Not `onScrollBeginDrag`: a wheel or a screen reader scrolls with no drag, and the initial window can stall the list.
  const handleScroll = (event) => {
    setWindowSize(SCROLLING_WINDOW_SIZE);
    onScroll?.(event);
  };

  const more = isError ? (
    <Button variant="link" title={t("common.retry")} onPress={fetchNextPage} />
  ) : (
    <ActivityIndicator
      animating={isFetching}
      aria-label={t("common.loading")}
      color={colors.primary}
      style={styles.more}
    />
  );

  return (
    <FlatList
      // FlatList cannot change its columns while mounted.
      key={columnCount}
      numColumns={columnCount}
      data={items}
      keyExtractor={keyOf}
      renderItem={renderCell}
      // Without it, FlatList wraps `renderItem` in a new function on each render, and every cell re-renders.
      strictMode
      ListHeaderComponent={header ? <Column style={spaced}>{header}</Column> : null}
      ListEmptyComponent={
        <View style={spaced}>
          <Loaded query={query} placeholder={<Skeleton shape={skeletonShape} columns={columnCount} gap={gap} />}>
            {() => empty}
          </Loaded>
        </View>
      }
      ListFooterComponent={hasNextPage && items.length > 0 ? more : null}
      onEndReached={() => hasNextPage && !isFetching && !isError && fetchNextPage()}
      onRefresh={refresh}
      refreshing={refreshing}
      windowSize={windowSize}
      onScroll={handleScroll}
      // Android's default detaches a header that scrolls out of view, with its map or focused search box.
      removeClippedSubviews={false}
      keyboardShouldPersistTaps="handled"
      contentContainerStyle={[styles.content, { padding: space.card - gap / 2 }]}
      {...list}
    />
  );
};

export default PagedList;
