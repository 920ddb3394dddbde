import { BottomSheetTextInput } from '@gorhom/bottom-sheet';
import { useRef, useState } from 'react';
import { Keyboard, StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ChoiceChip } from '../../components/common/ChoiceChip';
import { EmptyState } from '../../components/common/EmptyState';
import { Glyph } from '../../components/common/Glyph';
import { SearchField } from '../../components/common/SearchField';
import { Sheet } from '../../components/common/Sheet';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { ThemedText } from '../../components/common/ThemedText';
import { Touchable } from '../../components/common/Touchable';
import { listFieldValues } from '../../utils/chargerSearch';
import { includesAllWords, normalizeText, sortNaturally, splitIntoWords } from '../../utils/text';

const ALL_LABEL = 'All districts';

function DistrictOptions({ chargers, searchQuery, district, onSelect, onClearSearch }) {
  const { colors } = useTheme();
  const words = splitIntoWords(searchQuery);
  const options = [null, ...sortNaturally(listFieldValues(chargers, 'district'))].filter(option =>
    includesAllWords(normalizeText(option ?? ALL_LABEL), words),
  );
  if (options.length === 0) {
    return (
      <EmptyState
        icon="map-search-outline"
        title="No district matches"
        action={{ label: 'Show all districts', onPress: onClearSearch }}
      />
    );
  }
  return (
    <SurfaceCard role="radiogroup" aria-label="District">
      {options.map(option => (
        <Touchable
          key={option ?? ALL_LABEL}
          role="radio"
          aria-checked={option === district}
          onPress={() => onSelect(option)}
          style={styles.option}
        >
          <ThemedText
            variant={option === district ? 'titleSmall' : 'bodyLarge'}
            style={styles.label}
          >
            {option ?? ALL_LABEL}
          </ThemedText>
          {option === district && <Glyph name="check" color={colors.primary} />}
        </Touchable>
      ))}
    </SurfaceCard>
  );
}

/** A chip that opens a searchable list. A null `district` is all of them. */
export function DistrictPicker({ chargers, district, onChange }) {
  const sheetRef = useRef(null);
  const [searchQuery, setSearchQuery] = useState('');

  function selectDistrict(option) {
    onChange(option);
    Keyboard.dismiss();
    sheetRef.current.dismiss();
  }

  return (
    <>
      <ChoiceChip
        role="button"
        label={district ?? ALL_LABEL}
        aria-label={`District: ${district ?? 'All'}`}
        trailingIcon="chevron-down"
        isSelected={district !== null}
        onPress={() => sheetRef.current.present()}
      />
      <Sheet
        ref={sheetRef}
        title="District"
        onDismiss={() => setSearchQuery('')}
        header={
          <SearchField
            label="Search districts"
            placeholder="Search districts"
            value={searchQuery}
            onChangeText={setSearchQuery}
            Input={BottomSheetTextInput}
          />
        }
      >
        <DistrictOptions
          chargers={chargers}
          searchQuery={searchQuery}
          district={district}
          onSelect={selectDistrict}
          onClearSearch={() => setSearchQuery('')}
        />
      </Sheet>
    </>
  );
}

const styles = StyleSheet.create({
  option: { minHeight: 48, flexDirection: 'row', alignItems: 'center' },
  label: { flex: 1 },
});
