import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { ThemedText } from '../common/ThemedText';
import { BackButton } from './BackButton';
import { HeaderSurface } from './HeaderSurface';

// The header is fixed, so its text must leave room for the content at the largest font scale.
const MAX_FONT_SCALE = 1.3;

/** `isLive` puts a lime dot before the subtitle. `accessory` sits at the title's right. */
export function ScreenHeader({ title, subtitle, isLive, hasBackButton, accessory, children }) {
  const { colors } = useTheme();
  return (
    <HeaderSurface>
      <View style={styles.titleRow}>
        {hasBackButton && <BackButton style={styles.backButton} />}
        <View style={styles.titles}>
          <ThemedText
            role="heading"
            variant="headlineMedium"
            color="onHeader"
            maxFontSizeMultiplier={MAX_FONT_SCALE}
          >
            {title}
          </ThemedText>
          <View style={styles.subtitleRow}>
            {isLive && <View style={[styles.liveDot, { backgroundColor: colors.accent }]} />}
            <ThemedText
              variant="bodySmall"
              color="onHeaderVariant"
              maxFontSizeMultiplier={MAX_FONT_SCALE}
              style={styles.subtitle}
            >
              {subtitle}
            </ThemedText>
          </View>
        </View>
        {accessory && <View style={styles.accessory}>{accessory}</View>}
      </View>
      {children}
    </HeaderSurface>
  );
}

const styles = StyleSheet.create({
  titleRow: { flexDirection: 'row', alignItems: 'flex-start' },
  backButton: { marginLeft: -10, marginTop: -4 },
  titles: { flex: 1 },
  subtitleRow: { flexDirection: 'row', alignItems: 'center', gap: 6 },
  subtitle: { flexShrink: 1 },
  liveDot: { width: 9, height: 9, borderRadius: 5 },
  accessory: { marginRight: -10, marginTop: -4 },
});
