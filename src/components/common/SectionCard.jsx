import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';
import { Caption, ThemedText } from './ThemedText';

export function SurfaceCard({ style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[styles.card, shadows.card, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

/** A card with a heading. `accessory` sits at the heading's right. */
export function SectionCard({ title, subtitle, accessory, children }) {
  return (
    <SurfaceCard style={styles.section}>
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
  card: { paddingHorizontal: 14, borderRadius: RADIUS.card },
  section: { paddingVertical: 14 },
  heading: { gap: 2, marginBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
