import { Fragment } from 'react';
import { ScrollView, StyleSheet, useWindowDimensions, View } from 'react-native';
import { Divider } from 'react-native-paper';
import { useSelector } from 'react-redux';
import { ChargerRow } from '../../components/charger/ChargerRow';
import { ActionButton } from '../../components/common/ActionButton';
import { SectionCard } from '../../components/common/SectionCard';
import { SurfaceCard } from '../../components/common/SurfaceCard';
import { useOpenCharger } from '../../hooks/useOpenCharger';
import { useOpenInMaps } from '../../hooks/useOpenInMaps';
import { selectPosition } from '../../store/deviceSlice';

// A taller list would cover the selected pin.
const MAX_ROWS_HEIGHT_FRACTION = 0.31;

/** The card of the selected pin: one charger with its actions, or each charger of a shared site. */
export function SelectionCard({ chargers, current, staleTime }) {
  const { height } = useWindowDimensions();
  const origin = useSelector(selectPosition);
  const openCharger = useOpenCharger();
  const openInMaps = useOpenInMaps();
  const rowProps = { current, origin, staleTime, onPress: openCharger };

  if (chargers.length > 1) {
    return (
      <SectionCard hasRows title={`${chargers.length} chargers here`}>
        <ScrollView style={{ maxHeight: height * MAX_ROWS_HEIGHT_FRACTION }}>
          {chargers.map(charger => (
            <Fragment key={charger.id}>
              <Divider />
              <ChargerRow charger={charger} {...rowProps} />
            </Fragment>
          ))}
        </ScrollView>
      </SectionCard>
    );
  }

  const [charger] = chargers;
  return (
    <SurfaceCard>
      <ChargerRow charger={charger} {...rowProps} />
      <View style={styles.actions}>
        <ActionButton
          label="Details"
          onPress={() => openCharger(charger.id, current)}
          style={styles.action}
        />
        <ActionButton
          label="Open in maps"
          tone="neutral"
          onPress={() => openInMaps(charger)}
          style={styles.action}
        />
      </View>
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  actions: { flexDirection: 'row', gap: 8, paddingBottom: 14 },
  action: { flex: 1 },
});
