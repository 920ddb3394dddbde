import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { SegmentedControl } from '../../components/common/SegmentedControl';
import { ThemedText } from '../../components/common/ThemedText';
import { HeaderSurface } from '../../components/layout/HeaderSurface';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { CURRENT_OPTIONS } from '../../config/constants';
import { getStreetAddress, hasBothCurrents } from '../../utils/charger';
import { joinDetails } from '../../utils/format';
import { LiveStatusPanel } from './LiveStatusPanel';

const OVERSCROLL_HEIGHT = 1000;

/** `charger` is undefined until the list or the detail has loaded. */
export function DetailHeader({ charger, takenAt, current, onCurrentChange }) {
  const { colors } = useTheme();
  return (
    <View>
      <View style={[styles.overscroll, { backgroundColor: colors.header }]} />
      <HeaderSurface paddingTop={MIN_TOUCH_SIZE}>
        <View style={styles.titles}>
          <ThemedText
            role="heading"
            variant="headlineMedium"
            color="onHeader"
            maxFontSizeMultiplier={1.5}
          >
            {charger?.name ?? 'Charger'}
          </ThemedText>
          {charger && (
            <ThemedText variant="bodySmall" color="onHeaderVariant">
              {joinDetails(getStreetAddress(charger), charger.district, charger.operator)}
            </ThemedText>
          )}
        </View>
        {charger && !charger.removed && (
          <View style={styles.status}>
            {hasBothCurrents(charger) && (
              <SegmentedControl
                isOnHeader
                label="Connector type"
                options={CURRENT_OPTIONS}
                value={current}
                onChange={onCurrentChange}
              />
            )}
            <LiveStatusPanel charger={charger} current={current} takenAt={takenAt} />
          </View>
        )}
      </HeaderSurface>
    </View>
  );
}

const styles = StyleSheet.create({
  overscroll: {
    position: 'absolute',
    top: -OVERSCROLL_HEIGHT,
    left: 0,
    right: 0,
    height: OVERSCROLL_HEIGHT,
  },
  titles: { gap: 2 },
  status: { gap: 8 },
});
