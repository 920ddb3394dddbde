import { StyleSheet, View } from 'react-native';
import { GlyphTile } from './GlyphTile';
import { Caption, ThemedText } from './ThemedText';

/** An icon tile beside a title and its explanation. `children` sit at the right. */
export function TileRow({ icon, tone, title, description, children }) {
  return (
    <View style={styles.row}>
      <GlyphTile icon={icon} tone={tone} />
      <View accessible style={styles.text}>
        <ThemedText variant="labelLarge">{title}</ThemedText>
        <Caption>{description}</Caption>
      </View>
      {children && <View style={styles.accessory}>{children}</View>}
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flexDirection: 'row', alignItems: 'flex-start', gap: 12 },
  text: { flex: 1, minHeight: 40, justifyContent: 'center' },
  accessory: { alignSelf: 'center' },
});
