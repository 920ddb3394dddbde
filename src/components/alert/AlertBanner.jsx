import { useNavigation } from '@react-navigation/native';
import { useEffect } from 'react';
import { AccessibilityInfo, StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useDispatch, useSelector } from 'react-redux';
import { SECOND_MS } from '../../config/constants';
import { MIN_TOUCH_SIZE, RADIUS } from '../../config/theme';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { dismissBanner, selectBanners } from '../../store/inboxSlice';
import { GlyphButton } from '../common/GlyphButton';
import { GlyphTile } from '../common/GlyphTile';
import { Caption, ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';
import { ALERT_ICONS } from './alertIcons';

const DURATION_MS = 12 * SECOND_MS;
const SLIDE_IN = {
  animationName: {
    from: { opacity: 0, transform: [{ translateY: -40 }] },
    to: { opacity: 1, transform: [{ translateY: 0 }] },
  },
  animationDuration: 250,
  animationTimingFunction: 'ease-out',
};

function BannerCard({ notification: { id, kind, title, body, chargerId } }) {
  const { colors, shadows } = useTheme();
  const insets = useSafeAreaInsets();
  const navigation = useNavigation();
  const dispatch = useDispatch();
  const slideStyle = useMotionStyle(SLIDE_IN);

  useEffect(() => {
    AccessibilityInfo.announceForAccessibility(`${title}. ${body}`);
    const timeoutId = setTimeout(() => dispatch(dismissBanner(id)), DURATION_MS);
    return () => clearTimeout(timeoutId);
  }, [dispatch, id, title, body]);

  function openSubject() {
    dispatch(dismissBanner(id));
    if (chargerId) {
      navigation.navigate('ChargerDetail', { chargerId }, { pop: true });
    } else {
      navigation.navigate('Tabs', { screen: 'Network' }, { pop: true });
    }
  }

  // Below the toolbar, so that Back stays within reach. White stands out on the header in both schemes.
  const cardStyle = { top: insets.top + MIN_TOUCH_SIZE + 4, backgroundColor: colors.onHeader };
  return (
    <Animated.View style={[styles.card, shadows.floating, cardStyle, slideStyle]}>
      <Touchable aria-label={`${title}. ${body}`} onPress={openSubject} style={styles.content}>
        <GlyphTile icon={ALERT_ICONS[kind]} tone="accent" />
        <View style={styles.text}>
          <ThemedText variant="titleSmall" color="header" numberOfLines={2}>
            {title}
          </ThemedText>
          <Caption color="header">{body}</Caption>
        </View>
      </Touchable>
      <GlyphButton
        icon="close"
        label="Dismiss"
        color={colors.header}
        size={20}
        onPress={() => dispatch(dismissBanner(id))}
      />
    </Animated.View>
  );
}

/** Shows the notifications that arrive in the foreground, one at a time, over every screen. */
export function AlertBanner() {
  const [notification] = useSelector(selectBanners);
  return notification ? <BannerCard key={notification.id} notification={notification} /> : null;
}

const styles = StyleSheet.create({
  card: {
    position: 'absolute',
    left: 8,
    right: 8,
    flexDirection: 'row',
    alignItems: 'center',
    paddingRight: 4,
    borderRadius: RADIUS.tabBar,
  },
  content: {
    flex: 1,
    flexDirection: 'row',
    alignItems: 'center',
    gap: 12,
    padding: 12,
    paddingRight: 0,
  },
  text: { flex: 1 },
});
