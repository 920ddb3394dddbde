import { ScrollView, StyleSheet, View } from 'react-native';
import { SectionCard } from '../../components/common/SectionCard';
import { ThemedText } from '../../components/common/ThemedText';
import { MarkerGraphic } from '../../components/map/MarkerGraphic';

const PIN = { kind: 'pin', availability: 'free', freeCount: 3, chargerCount: 1 };

const ENTRIES = [
  { appearance: PIN, text: 'Connectors free now' },
  { appearance: { ...PIN, availability: 'full', freeCount: 0 }, text: 'Full' },
  { appearance: { ...PIN, availability: 'unknown' }, text: 'No live status' },
  { appearance: { ...PIN, hasDC: true }, text: 'Has DC fast charging' },
  { appearance: { ...PIN, chargerCount: 2 }, text: 'Several chargers at one site' },
  {
    appearance: { kind: 'cluster', chargerCount: 24, freeChargerCount: 19, fullChargerCount: 5 },
    text: 'Chargers in this area. Green is the share with a free connector. Tap to zoom in.',
  },
];

export function MapLegend() {
  return (
    <SectionCard title="What the pins mean">
      <ScrollView tabIndex={0} style={styles.entries}>
        {ENTRIES.map(({ appearance, text }) => (
          <View key={text} style={styles.entry}>
            <View aria-hidden style={[styles.graphic, appearance.kind === 'pin' && styles.pin]}>
              <MarkerGraphic {...appearance} />
            </View>
            <ThemedText variant="bodySmall" style={styles.text}>
              {text}
            </ThemedText>
          </View>
        ))}
      </ScrollView>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  entries: { maxHeight: 310 },
  entry: { flexDirection: 'row', alignItems: 'center', gap: 10 },
  graphic: { width: 60, alignItems: 'center', paddingVertical: 2 },
  pin: { marginTop: -6, paddingTop: 0, paddingBottom: 3 },
  text: { flex: 1 },
});
