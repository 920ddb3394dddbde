import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import Animated from 'react-native-reanimated';
import { useMotionStyle } from '../../hooks/useMotionStyle';
import { Glyph } from './Glyph';
import { Caption, ThemedText } from './ThemedText';
import { Touchable } from './Touchable';

const THUMB_OFFSET = 18;
const SLIDE = { transitionProperty: 'transform', transitionDuration: 150 };

// Drawn here because the whole row is the control: a platform switch would nest a second one in it.
function SwitchIndicator({ isOn }) {
  const { colors } = useTheme();
  const slideStyle = useMotionStyle(SLIDE);
  const trackColor = isOn ? colors.primary : colors.unknownContainer;
  const thumbStyle = {
    backgroundColor: isOn ? colors.onPrimary : colors.unknown,
    transform: [{ translateX: isOn ? THUMB_OFFSET : 0 }],
  };
  return (
    <View style={[styles.track, { backgroundColor: trackColor }]}>
      <Animated.View style={[styles.thumb, thumbStyle, slideStyle]} />
    </View>
  );
}

export function ToggleRow({ icon, label, description, isOn, onChange, ...touchableProps }) {
  const { colors } = useTheme();
  return (
    <Touchable
      role="switch"
      aria-checked={isOn}
      onPress={() => onChange(!isOn)}
      style={styles.row}
      {...touchableProps}
    >
      <Glyph name={icon} color={colors.onSurfaceVariant} size={22} />
      <View style={styles.text}>
        <ThemedText variant="labelMedium">{label}</ThemedText>
        {description && <Caption>{description}</Caption>}
      </View>
      <SwitchIndicator isOn={isOn} />
    </Touchable>
  );
}

const styles = StyleSheet.create({
  row: { minHeight: 48, flexDirection: 'row', alignItems: 'center', gap: 10, paddingVertical: 8 },
  text: { flex: 1 },
  track: { width: 46, padding: 4, borderRadius: 14 },
  thumb: { width: 20, height: 20, borderRadius: 10 },
});
