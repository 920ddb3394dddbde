import { StyleSheet } from 'react-native';
import { useTheme } from 'react-native-paper';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

/** A text-only action. Its margins cancel its touch padding, so that it aligns as text does. */
export function TextButton({ label, color, style, ...props }) {
  const { colors } = useTheme();
  return (
    <Touchable style={[styles.textButton, style]} {...props}>
      <ThemedText variant="labelLarge" style={{ color: color ?? colors.primary }}>
        {label}
      </ThemedText>
    </Touchable>
  );
}

const styles = StyleSheet.create({
  textButton: {
    minHeight: MIN_TOUCH_SIZE,
    minWidth: MIN_TOUCH_SIZE,
    justifyContent: 'center',
    paddingHorizontal: 8,
    marginHorizontal: -8,
    marginVertical: -10,
  },
});
