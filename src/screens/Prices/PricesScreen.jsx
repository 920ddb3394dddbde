import { useMemo, useState } from 'react';
import { RefreshControl, ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChargerListSkeleton } from '../../components/charger/ChargerListSkeleton';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { EmptyState } from '../../components/common/EmptyState';
import { LocationNotice } from '../../components/common/LocationNotice';
import { QueryFallback } from '../../components/common/QueryFallback';
import { QueryNotice } from '../../components/common/QueryNotice';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { CARD_STACK_STYLE } from '../../components/layout/listStyles';
import { ScreenHeader } from '../../components/layout/ScreenHeader';
import { ScreenView } from '../../components/layout/ScreenView';
import { useChargerList } from '../../hooks/useChargerList';
import { useFreshness } from '../../hooks/useFreshness';
import { usePullToRefresh } from '../../hooks/usePullToRefresh';
import { locateUser, selectPosition } from '../../store/deviceSlice';
import { listPricedChargers, NEARBY_RADIUS_METERS } from '../../utils/prices';
import { DistrictPicker } from './DistrictPicker';
import { PriceRanking } from './PriceRanking';

const SINGLE_CURRENT_OPTIONS = [
  { value: 'AC', label: 'AC' },
  { value: 'DC', label: 'DC fast' },
];
const WHOLE_COUNTRY = { district: null, isNearMe: false };
const RADIUS_TEXT = `${NEARBY_RADIUS_METERS / 1000} km`;

export function PricesScreen() {
  const dispatch = useDispatch();
  const { query, chargers, takenAt } = useChargerList();
  const { staleTime } = useFreshness(takenAt);
  const origin = useSelector(selectPosition);
  const refreshProps = usePullToRefresh(query.refetch);
  const [current, setCurrent] = useState('AC');
  const [{ district, isNearMe }, setArea] = useState(WHOLE_COUNTRY);
  const isNearbyOnly = isNearMe && origin !== null;
  const entries = useMemo(
    () => listPricedChargers(chargers, { current, district, origin, isNearbyOnly }),
    [chargers, current, district, origin, isNearbyOnly],
  );

  function toggleNearMe() {
    setArea({ district: null, isNearMe: !isNearbyOnly });
    if (!isNearbyOnly) {
      dispatch(locateUser());
    }
  }

  return (
    <ScreenView>
      <ScreenHeader title="Prices" subtitle="Per kWh, including GST">
        <SegmentedControl
          isOnHeader
          label="Connector type"
          options={SINGLE_CURRENT_OPTIONS}
          value={current}
          onChange={setCurrent}
        />
      </ScreenHeader>
      <ScrollView
        refreshControl={<RefreshControl {...refreshProps} />}
        contentContainerStyle={CARD_STACK_STYLE}
      >
        <QueryNotice query={query} takenAt={takenAt} />
        {isNearMe && <LocationNotice consequence="Showing all of Singapore." />}
        <View style={styles.areaChips}>
          <DistrictPicker
            chargers={chargers}
            district={district}
            onChange={value => setArea({ district: value, isNearMe: false })}
          />
          <ChoiceChip
            icon="near-me"
            label={isNearbyOnly ? `Within ${RADIUS_TEXT}` : 'Near me'}
            isSelected={isNearbyOnly}
            onPress={toggleNearMe}
          />
        </View>
        {!query.data && <QueryFallback query={query} skeleton={<ChargerListSkeleton />} />}
        {query.data && entries.length === 0 && (
          <EmptyState
            icon="tag-off-outline"
            title={`No ${current} rates ${isNearbyOnly ? `within ${RADIUS_TEXT}` : `in ${district ?? 'Singapore'}`}`}
            action={{ label: 'Show all districts', onPress: () => setArea(WHOLE_COUNTRY) }}
          />
        )}
        {entries.length > 0 && (
          <PriceRanking entries={entries} current={current} origin={origin} staleTime={staleTime} />
        )}
      </ScrollView>
    </ScreenView>
  );
}

const styles = StyleSheet.create({
  areaChips: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8, marginBottom: -2 },
});
