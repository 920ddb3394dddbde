import { useState } from 'react';
import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { FONT_FAMILY, RADIUS } from '../../config/theme';
import { useIsNarrowScreen } from '../../hooks/useIsNarrowScreen';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { Glyph } from '../common/Glyph';
import { ThemedText } from '../common/ThemedText';
import { Touchable } from '../common/Touchable';

const INDICATOR_SIZE = 56;
const SLIDE = {
  transitionProperty: 'transform',
  transitionDuration: 220,
  transitionTimingFunction: 'ease-out',
};

function RaisedIndicator({ icon, centerX }) {
  const { colors } = useTheme();
  const slideStyle = useMotionStyle(SLIDE);
  const indicatorStyle = {
    backgroundColor: colors.primary,
    borderColor: colors.surfaceVariant,
    transform: [{ translateX: centerX - INDICATOR_SIZE / 2 }],
  };
  return (
    <Animated.View style={[styles.indicator, indicatorStyle, slideStyle]}>
      <Glyph name={icon} color={colors.onPrimary} size={24} />
    </Animated.View>
  );
}

/** React Navigation's `tabBar`. Each screen's options give its `iconName`. */
export function RaisedTabBar({ state, descriptors, navigation, insets }) {
  const { colors } = useTheme();
  const isNarrowScreen = useIsNarrowScreen();
  const [width, setWidth] = useState(0);
  const getIconName = route => descriptors[route.key].options.iconName;

  function selectTab(route) {
    const event = navigation.emit({ type: 'tabPress', target: route.key, canPreventDefault: true });
    if (!event.defaultPrevented) {
      navigation.navigate(route.name);
    }
  }

  return (
    <View
      role="tablist"
      onLayout={event => setWidth(event.nativeEvent.layout.width)}
      style={[
        styles.bar,
        { backgroundColor: colors.surfaceVariant, paddingBottom: Math.max(insets.bottom - 8, 4) },
      ]}
    >
      {state.routes.map((route, index) => {
        const isSelected = index === state.index;
        return (
          <Touchable
            key={route.key}
            role="tab"
            aria-selected={isSelected}
            onPress={() => selectTab(route)}
            style={styles.tab}
          >
            <Glyph name={getIconName(route)} color={colors.onSurfaceVariant} size={24} />
            <ThemedText
              variant="labelSmall"
              color={isSelected ? 'primary' : 'onSurfaceVariant'}
              numberOfLines={1}
              adjustsFontSizeToFit
              maxFontSizeMultiplier={1.2}
              style={[isNarrowScreen && styles.narrowLabel, !isSelected && styles.unselectedLabel]}
            >
              {route.name}
            </ThemedText>
          </Touchable>
        );
      })}
      {width > 0 && (
        <RaisedIndicator
          icon={getIconName(state.routes[state.index])}
          centerX={((state.index + 0.5) * width) / state.routes.length}
        />
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  bar: {
    flexDirection: 'row',
    // The screen shows behind the rounded corners.
    marginTop: -RADIUS.tabBar,
    borderTopLeftRadius: RADIUS.tabBar,
    borderTopRightRadius: RADIUS.tabBar,
  },
  tab: { flex: 1, alignItems: 'center', gap: 4, paddingTop: 12, paddingBottom: 6 },
  narrowLabel: { fontSize: 10.5 },
  unselectedLabel: { fontFamily: FONT_FAMILY.semiBold },
  indicator: {
    position: 'absolute',
    top: -16,
    left: 0,
    width: INDICATOR_SIZE,
    height: INDICATOR_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
    borderWidth: 4,
    borderRadius: INDICATOR_SIZE / 2,
    pointerEvents: 'none',
  },
});
