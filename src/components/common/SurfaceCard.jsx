import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { RADIUS } from '../../config/theme';

export function SurfaceCard({ style, ...viewProps }) {
  const { colors, shadows } = useTheme();
  return (
    <View
      style={[styles.card, shadows.card, { backgroundColor: colors.surface }, style]}
      {...viewProps}
    />
  );
}

const styles = StyleSheet.create({
  card: { paddingHorizontal: 14, borderRadius: RADIUS.card },
});
