import { StyleSheet } from 'react-native';
import { MIN_TOUCH_SIZE } from '../../config/theme';
import { Glyph } from './Glyph';
import { Touchable } from './Touchable';

/** An icon-only button. `label` is what a screen reader announces. */
export function GlyphButton({ icon, label, color, size = 24, style, children, ...props }) {
  return (
    <Touchable aria-label={label} style={[styles.button, style]} {...props}>
      <Glyph name={icon} color={color} size={size} />
      {children}
    </Touchable>
  );
}

const styles = StyleSheet.create({
  button: {
    width: MIN_TOUCH_SIZE,
    height: MIN_TOUCH_SIZE,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
