import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { GUTTER, RADIUS } from '../../config/theme';
import { FocusedStatusBar } from './FocusedStatusBar';

/** The navy panel with rounded lower corners at the top of a screen. */
export function HeaderSurface({ paddingTop = 8, children }) {
  const { colors } = useTheme();
  const insets = useSafeAreaInsets();
  return (
    <View
      style={[
        styles.surface,
        { paddingTop: insets.top + paddingTop, backgroundColor: colors.header },
      ]}
    >
      <FocusedStatusBar barStyle="light-content" />
      <View style={[styles.ornament, { backgroundColor: colors.headerOrnament }]} />
      {children}
    </View>
  );
}

const styles = StyleSheet.create({
  surface: {
    gap: 14,
    paddingHorizontal: GUTTER,
    paddingBottom: 18,
    borderBottomLeftRadius: RADIUS.header,
    borderBottomRightRadius: RADIUS.header,
    overflow: 'hidden',
  },
  ornament: {
    position: 'absolute',
    top: -104,
    right: -54,
    width: 214,
    height: 214,
    borderRadius: 107,
  },
});
