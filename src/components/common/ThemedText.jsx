import { Text, useTheme } from 'react-native-paper';

/** `color` names a theme colour. `variant` names a theme font. */
export function ThemedText({ variant = 'bodyMedium', color = 'onSurface', style, ...textProps }) {
  const { colors } = useTheme();
  return <Text variant={variant} style={[{ color: colors[color] }, style]} {...textProps} />;
}

export function Caption(props) {
  return <ThemedText variant="bodySmall" color="onSurfaceVariant" {...props} />;
}
