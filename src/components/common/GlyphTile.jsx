import { StyleSheet, View } from 'react-native';
import { useTheme } from 'react-native-paper';
import { Glyph } from './Glyph';

/** A decorative icon on a tinted square. `tone` names a theme tone. */
export function GlyphTile({ icon, tone = 'neutral' }) {
  const { color, backgroundColor } = useTheme().tones[tone];
  return (
    <View style={[styles.tile, { backgroundColor }]}>
      <Glyph name={icon} color={color} size={22} />
    </View>
  );
}

const styles = StyleSheet.create({
  tile: { width: 40, height: 40, alignItems: 'center', justifyContent: 'center', borderRadius: 12 },
});
