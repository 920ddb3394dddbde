import { useScrollToTop } from '@react-navigation/native';
import { FlashList } from '@shopify/flash-list';
import { useEffect, useMemo, useRef } from 'react';
import { RefreshControl, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChargerListSkeleton } from '../../components/charger/ChargerListSkeleton';
import { ChargerCard } from '../../components/charger/ChargerRow';
import { ChargerSearchBar } from '../../components/charger/ChargerSearchBar';
import { EmptyState } from '../../components/common/EmptyState';
import { LocationNotice } from '../../components/common/LocationNotice';
import { QueryFallback } from '../../components/common/QueryFallback';
import { QueryNotice } from '../../components/common/QueryNotice';
import { LIST_CONTENT_STYLE } from '../../components/layout/listStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenView } from '../../components/layout/ScreenView';
import { useFilteredChargerList } from '../../hooks/useChargerList';
import { useFreshness } from '../../hooks/useFreshness';
import { useIsOffline } from '../../hooks/useIsOffline';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { refreshPosition, selectPosition } from '../../store/deviceSlice';
import {
  clearSearchAndFilters,
  selectFilterCurrent,
  selectFilters,
} from '../../store/filtersSlice';
import { countChargersWithFreeConnector } from '../../utils/charger';
import { sortChargers } from '../../utils/chargerSearch';
import { formatFreeChargerCount, formatQuantity, joinDetails } from '../../utils/format';
import { SortChips } from './SortChips';

// FlashList would otherwise follow the top row when a refresh moves it in the "Free now" order.
const KEEP_SCROLL_OFFSET = { disabled: true };

function getSubtitle({ chargers, current, time, staleTime }) {
  if (!time) {
    return 'Public charging across Singapore';
  }
  if (staleTime || chargers.length === 0) {
    return joinDetails(formatQuantity(chargers.length, 'charger'), time);
  }
  const freeCount = countChargersWithFreeConnector(chargers, current);
  return joinDetails(formatFreeChargerCount(freeCount, chargers.length), time);
}

export function ChargersScreen() {
  const dispatch = useDispatch();
  const { query, chargers, takenAt } = useFilteredChargerList();
  const { time, staleTime } = useFreshness(takenAt);
  const isOffline = useIsOffline(query);
  const filters = useSelector(selectFilters);
  const current = useSelector(selectFilterCurrent);
  const origin = useSelector(selectPosition);
  const openCharger = useOpenCharger();
  const refreshProps = usePullToRefresh(() => {
    dispatch(refreshPosition());
    return query.refetch();
  });
  const sortedChargers = useMemo(
    () => sortChargers(chargers, { sortMode: filters.sortMode, origin, current }),
    [chargers, filters.sortMode, origin, current],
  );

  const listRef = useRef(null);
  useScrollToTop(listRef);
  useEffect(() => {
    listRef.current.scrollToOffset({ offset: 0, animated: false });
  }, [filters]);

  const emptyState = query.data ? (
    <EmptyState
      icon="magnify-close"
      title="No chargers match"
      message="Try another name, or fewer filters."
      action={{ label: 'Clear filters', onPress: () => dispatch(clearSearchAndFilters()) }}
    />
  ) : (
    <QueryFallback query={query} skeleton={<ChargerListSkeleton />} />
  );

  return (
    <ScreenView>
      <ScreenHeader
        title="Chargers"
        subtitle={getSubtitle({ chargers, current, time, staleTime })}
        isLive={query.isSuccess && !isOffline && !staleTime}
      >
        <ChargerSearchBar />
      </ScreenHeader>
      <FlashList
        ref={listRef}
        data={sortedChargers}
        keyExtractor={charger => charger.id}
        renderItem={({ item }) => (
          <ChargerCard
            charger={item}
            current={current}
            origin={origin}
            staleTime={staleTime}
            onPress={openCharger}
          />
        )}
        ListHeaderComponent={
          <View style={styles.controls}>
            <QueryNotice query={query} takenAt={takenAt} />
            {filters.sortMode === 'nearMe' && <LocationNotice consequence="Sorted by name." />}
            <SortChips />
          </View>
        }
        ListEmptyComponent={emptyState}
        refreshControl={<RefreshControl {...refreshProps} />}
        maintainVisibleContentPosition={KEEP_SCROLL_OFFSET}
        keyboardDismissMode="on-drag"
        keyboardShouldPersistTaps="handled"
        contentContainerStyle={LIST_CONTENT_STYLE}
      />
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  controls: { gap: 8, marginBottom: 8 },
});
