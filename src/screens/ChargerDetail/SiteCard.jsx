import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Glyph } from '../../components/common/Glyph';
import { SectionCard } from '../../components/common/SectionCard';
import { Caption, ThemedText } from '../../components/common/ThemedText';

function SiteFact({ icon, label, value }) {
  const { colors } = useTheme();
  return (
    <View accessible style={styles.fact}>
      <Glyph name={icon} color={colors.onSurfaceVariant} size={22} />
      <View style={styles.factText}>
        <Caption>{label}</Caption>
        <ThemedText selectable variant="labelMedium">
          {value}
        </ThemedText>
      </View>
    </View>
  );
}

export function SiteCard({ charger }) {
  return (
    <SectionCard title="About this site">
      <View style={styles.facts}>
        <SiteFact icon="map-marker-outline" label="Address" value={charger.address} />
        <SiteFact icon="domain" label="Operator" value={charger.operator} />
        {charger.aliases && (
          <SiteFact icon="sign-text" label="Also listed as" value={charger.aliases.join('\n')} />
        )}
      </View>
    </SectionCard>
  );
}

const styles = StyleSheet.create({
  facts: { gap: 10 },
  fact: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  factText: { flex: 1 },
});
