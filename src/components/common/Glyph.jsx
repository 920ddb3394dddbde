import { MaterialDesignIcons } from '@react-native-vector-icons/material-design-icons';

/** A decorative icon, which screen readers skip. Paper's components draw their icons with it too. */
export function Glyph({ name, color, size = 20 }) {
  return <MaterialDesignIcons aria-hidden name={name} color={color} size={size} />;
}
