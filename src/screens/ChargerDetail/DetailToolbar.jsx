import { Share, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GlyphButton } from '../../components/common/GlyphButton';
import { ThemedText } from '../../components/common/ThemedText';
import { BackButton } from '../../components/layout/BackButton';
import { useSnackbar } from '../../hooks/useSnackbar';
import { getWebMapUrl } from '../../utils/links';
import { StarButton } from './StarButton';

/** Stays above the scrolling content, and takes over the title once `isScrolled`. */
export function DetailToolbar({ charger, current, isScrolled }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  const showSnackbar = useSnackbar();

  function shareCharger() {
    const message = [charger.name, charger.address, getWebMapUrl(charger)].join('\n');
    Share.share({ title: charger.name, message }).catch(() =>
      showSnackbar({ message: "Sharing isn't available on this device." }),
    );
  }

  return (
    <View
      style={[
        styles.toolbar,
        { paddingTop: insets.top },
        isScrolled && { backgroundColor: colors.header },
      ]}
    >
      <BackButton />
      <View style={styles.title}>
        {isScrolled && (
          <ThemedText
            aria-hidden
            variant="titleMedium"
            color="onHeader"
            numberOfLines={1}
            maxFontSizeMultiplier={1.3}
          >
            {charger?.name}
          </ThemedText>
        )}
      </View>
      {charger && (
        <>
          <GlyphButton
            icon="share-variant-outline"
            label="Share"
            color={colors.onHeader}
            size={22}
            onPress={shareCharger}
          />
          <StarButton charger={charger} current={current} />
        </>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  toolbar: {
    position: 'absolute',
    top: 0,
    left: 0,
    right: 0,
    zIndex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    paddingHorizontal: 6,
  },
  title: { flex: 1 },
});
