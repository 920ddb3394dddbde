import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ActionButton } from './ActionButton';
import { Glyph } from './Glyph';
import { ThemedText } from './ThemedText';

/** The optional `action` is `{ label, onPress }`. */
export function EmptyState({ icon, badgeIcon, title, message, action }) {
  const { colors } = useTheme();
  return (
    <View style={styles.container}>
      <View style={[styles.illustration, { backgroundColor: colors.surfaceVariant }]}>
        <Glyph name={icon} color={colors.primary} size={56} />
        {badgeIcon && (
          <View style={[styles.badge, { backgroundColor: colors.accent }]}>
            <Glyph name={badgeIcon} color={colors.onAccent} size={22} />
          </View>
        )}
      </View>
      <ThemedText role="heading" variant="titleMedium" style={styles.text}>
        {title}
      </ThemedText>
      {message && (
        <ThemedText color="onSurfaceVariant" style={styles.text}>
          {message}
        </ThemedText>
      )}
      {action && <ActionButton {...action} style={styles.button} />}
    </View>
  );
}

const styles = StyleSheet.create({
  container: {
    flexGrow: 1,
    alignItems: 'center',
    justifyContent: 'center',
    gap: 8,
    paddingHorizontal: 24,
    paddingVertical: 32,
  },
  illustration: {
    width: 124,
    height: 124,
    alignItems: 'center',
    justifyContent: 'center',
    marginBottom: 12,
    borderRadius: 62,
  },
  badge: { position: 'absolute', top: 0, right: -4, padding: 11, borderRadius: 22 },
  text: { textAlign: 'center' },
  button: { alignSelf: 'stretch', marginTop: 12 },
});
