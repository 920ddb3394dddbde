import { useRef } from 'react';
import { Keyboard, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useDispatch, useSelector } from 'react-redux';
import { RADIUS } from '../../config/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { selectActiveFilterCount, selectFilters, setSearchQuery } from '../../store/filtersSlice';
import { GlyphButton } from '../common/GlyphButton';
import { SearchField } from '../common/SearchField';
import { ThemedText } from '../common/ThemedText';
import { FilterSheet } from './FilterSheet';

/** The shared search field and the button that opens the filter sheet. */
export function ChargerSearchBar({ isFloating }) {
  const { colors, shadows } = useTheme();
  const dispatch = useDispatch();
  const { searchQuery } = useSelector(selectFilters);
  const activeFilterCount = useSelector(selectActiveFilterCount);
  const isNarrowScreen = useIsNarrowScreen();
  const sheetRef = useRef(null);
  const shadow = isFloating && shadows.floating;

  function openFilters() {
    Keyboard.dismiss();
    sheetRef.current.present();
  }

  return (
    <View style={styles.bar}>
      <SearchField
        label="Search chargers"
        placeholder={isNarrowScreen ? 'Name or address' : 'Name, address or operator'}
        value={searchQuery}
        onChangeText={text => dispatch(setSearchQuery(text))}
        style={[styles.field, shadow]}
      />
      <GlyphButton
        icon="tune-variant"
        label={activeFilterCount > 0 ? `Filters, ${activeFilterCount} on` : 'Filters'}
        color={colors.onAccent}
        size={22}
        onPress={openFilters}
        style={[styles.filterButton, shadow, { backgroundColor: colors.accent }]}
      >
        {activeFilterCount > 0 && (
          <View style={[styles.badge, { backgroundColor: colors.onHeader }, shadows.floating]}>
            <ThemedText variant="labelSmall" color="header" allowFontScaling={false}>
              {activeFilterCount}
            </ThemedText>
          </View>
        )}
      </GlyphButton>
      <FilterSheet ref={sheetRef} />
    </View>
  );
}

const styles = StyleSheet.create({
  bar: { flexDirection: 'row', alignItems: 'center', gap: 8 },
  field: { flex: 1 },
  filterButton: { width: 48, height: 48, borderRadius: RADIUS.button },
  badge: {
    position: 'absolute',
    top: -6,
    right: -6,
    minWidth: 20,
    height: 20,
    alignItems: 'center',
    justifyContent: 'center',
    paddingHorizontal: 4,
    borderRadius: 10,
  },
});
