import { ScrollView, StyleSheet, View } from 'react-native';
import { useDispatch, useSelector } from 'react-redux';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { GUTTER } from '../../config/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { locateUser, selectPosition } from '../../store/deviceSlice';
import { selectFilters, setSortMode, toggleDcOnly } from '../../store/filtersSlice';

const SORT_OPTIONS = [
  { sortMode: 'nearMe', label: 'Near me', icon: 'near-me' },
  { sortMode: 'freeNow', label: 'Free now' },
  { sortMode: 'name', label: 'A–Z' },
];

export function SortChips() {
  const dispatch = useDispatch();
  const { sortMode, isDcOnly } = useSelector(selectFilters);
  const position = useSelector(selectPosition);
  const hasIcons = !useIsNarrowScreen();
  const appliedSortMode = sortMode === 'nearMe' && !position ? 'name' : sortMode;

  function selectSortMode(mode) {
    dispatch(setSortMode(mode));
    if (mode === 'nearMe') {
      dispatch(locateUser());
    }
  }

  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.scroller}
      contentContainerStyle={styles.row}
    >
      <View role="radiogroup" aria-label="Sort by" style={styles.sortOptions}>
        {SORT_OPTIONS.map(option => (
          <ChoiceChip
            key={option.sortMode}
            role="radio"
            label={option.label}
            icon={hasIcons && option.icon}
            isSelected={option.sortMode === appliedSortMode}
            onPress={() => selectSortMode(option.sortMode)}
          />
        ))}
      </View>
      <ChoiceChip
        label="DC"
        aria-label="DC only"
        icon={hasIcons && 'flash'}
        isSelected={isDcOnly}
        onPress={() => dispatch(toggleDcOnly())}
      />
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  scroller: { flexGrow: 0, flexShrink: 0, marginHorizontal: -GUTTER },
  row: { flexGrow: 1, justifyContent: 'space-between', gap: 6, paddingHorizontal: GUTTER },
  sortOptions: { flexDirection: 'row', gap: 6 },
});
