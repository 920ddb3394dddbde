import { useBottomSheetModal } from '@gorhom/bottom-sheet';
import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { REGIONS } from '../../config/constants';
import { useChargerList, useFilteredChargerList } from '../../hooks/useChargerList';
import {
  clearFilters,
  selectActiveFilterCount,
  selectFilters,
  toggleDcOnly,
  toggleFilterValue,
} from '../../store/filtersSlice';
import { listFieldValues } from '../../utils/chargerSearch';
import { formatQuantity } from '../../utils/format';
import { sortNaturally } from '../../utils/text';
import { ActionButton } from '../common/ActionButton';
import { ChoiceChip } from '../common/ChoiceChip';
import { Sheet } from '../common/Sheet';
import { SurfaceCard } from '../common/SurfaceCard';
import { ThemedText } from '../common/ThemedText';
import { ToggleRow } from '../common/ToggleRow';

const COLLAPSED_OPTION_COUNT = 8;

/** `values` are in order of importance; a collapsed group shows the first few and the selected. */
function FilterGroup({ title, filterName, values }) {
  const dispatch = useDispatch();
  const selectedValues = useSelector(selectFilters)[filterName];
  const [isExpanded, setIsExpanded] = useState(false);
  const offeredValues = isExpanded ? values : values.slice(0, COLLAPSED_OPTION_COUNT);
  const shownValues = sortNaturally([...new Set([...offeredValues, ...selectedValues])]);
  return (
    <View role="group" aria-label={title}>
      <ThemedText role="heading" variant="titleMedium" style={styles.groupTitle}>
        {title}
      </ThemedText>
      <View style={styles.options}>
        {shownValues.map(value => (
          <ChoiceChip
            key={value}
            label={value}
            isSelected={selectedValues.includes(value)}
            onPress={() => dispatch(toggleFilterValue({ filterName, value }))}
          />
        ))}
        {values.length > COLLAPSED_OPTION_COUNT && (
          <ChoiceChip
            role="button"
            label={isExpanded ? 'Show fewer' : `All ${values.length} ${filterName}`}
            trailingIcon={isExpanded ? 'chevron-up' : 'chevron-down'}
            aria-expanded={isExpanded}
            onPress={() => setIsExpanded(!isExpanded)}
          />
        )}
      </View>
    </View>
  );
}

function FilterOptions() {
  const dispatch = useDispatch();
  const { chargers } = useChargerList();
  const { isDcOnly, regions } = useSelector(selectFilters);
  const regionChargers =
    regions.length > 0 ? chargers.filter(charger => regions.includes(charger.region)) : chargers;
  return (
    <>
      <SurfaceCard>
        <ToggleRow
          icon="flash"
          label="DC only"
          description="Counts and rates for fast charging"
          isOn={isDcOnly}
          onChange={() => dispatch(toggleDcOnly())}
        />
      </SurfaceCard>
      <FilterGroup title="Region" filterName="regions" values={REGIONS} />
      <FilterGroup
        title="District"
        filterName="districts"
        values={listFieldValues(regionChargers, 'district')}
      />
      <FilterGroup
        title="Operator"
        filterName="operators"
        values={listFieldValues(chargers, 'operator')}
      />
    </>
  );
}

function FilterActions() {
  const dispatch = useDispatch();
  const { dismiss } = useBottomSheetModal();
  const { chargers } = useFilteredChargerList();
  const activeFilterCount = useSelector(selectActiveFilterCount);
  return (
    <>
      <ActionButton
        label="Clear"
        tone="neutral"
        disabled={activeFilterCount === 0}
        onPress={() => dispatch(clearFilters())}
        style={styles.clearButton}
      />
      <ActionButton
        label={`Show ${formatQuantity(chargers.length, 'charger')}`}
        onPress={() => dismiss()}
        style={styles.showButton}
      />
    </>
  );
}

export function FilterSheet({ ref }) {
  return (
    <Sheet ref={ref} title="Filters" footer={<FilterActions />}>
      <FilterOptions />
    </Sheet>
  );
}

const styles = StyleSheet.create({
  groupTitle: { marginBottom: 4 },
  options: { flexDirection: 'row', flexWrap: 'wrap', columnGap: 8 },
  clearButton: { flex: 1 },
  showButton: { flex: 2 },
});
