import { StyleSheet, View } from 'react-native';
import { SurfaceCard } from './SurfaceCard';
import { Caption, ThemedText } from './ThemedText';

/** A card with a heading. `accessory` sits at the heading's right. Rows bring their own padding. */
export function SectionCard({ title, subtitle, accessory, hasRows, children }) {
  return (
    <SurfaceCard style={[styles.section, hasRows && styles.sectionWithRows]}>
      <View style={styles.heading}>
        <View style={styles.titleRow}>
          <ThemedText role="heading" variant="titleMedium" style={styles.title}>
            {title}
          </ThemedText>
          {accessory}
        </View>
        {subtitle && <Caption>{subtitle}</Caption>}
      </View>
      {children}
    </SurfaceCard>
  );
}

const styles = StyleSheet.create({
  section: { paddingVertical: 14 },
  sectionWithRows: { paddingBottom: 2 },
  heading: { gap: 2, marginBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
