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
  card: { paddingHorizontal: 14, borderRadius: RADIUS.card },
  section: { paddingVertical: 14 },
  sectionWithRows: { paddingBottom: 2 },
  heading: { gap: 2, marginBottom: 10 },
  titleRow: { flexDirection: 'row', alignItems: 'center', gap: 12 },
  title: { flex: 1 },
});
